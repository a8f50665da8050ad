import { DomainError } from '@tapsheet/core/errors';
import type { FastifyRequest } from 'fastify';

/** Reads the file in the multipart field `fieldName`, and stops reading after `maxBytes`. */
export async function readUploadedFile(
  request: FastifyRequest,
  fieldName: string,
  maxBytes: number,
): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part?.fieldname === fieldName) {
      return await part.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new DomainError('payloadTooLarge', `${fieldName} must be at most ${maxBytes} bytes`, {
        maxBytes,
      });
    }
  }
  throw new DomainError(
    'invalidInput',
    `body must be multipart/form-data with a file in the field "${fieldName}"`,
  );
}
