import { DomainError } from '@tapsheet/core/errors';
import type { FastifyRequest } from 'fastify';

/** Reads the file in the route's `config.uploadField`, and stops reading after `maxBytes`. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const { uploadField } = request.routeOptions.config;
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part && part.fieldname === uploadField) {
      return await part.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new DomainError('payloadTooLarge', `${uploadField} must be at most ${maxBytes} bytes`, {
        maxBytes,
      });
    }
  }
  throw new DomainError(
    'invalidInput',
    `body must be multipart/form-data with a file in the field "${uploadField}"`,
  );
}
