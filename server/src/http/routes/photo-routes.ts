import { idParamsSchema } from '@tapsheet/core/api/common';
import { photoReferenceSchema } from '@tapsheet/core/api/records';
import { MAX_PHOTO_BYTES } from '@tapsheet/core/model/photo';
import { getPhoto, getRecordPhoto, saveRecordPhoto } from '@tapsheet/core/use-cases/photos/photos';
import type { FastifyReply } from 'fastify';
import type { HttpApp } from '../http-app';
import { readUploadedFile } from '../uploads';

function sendJpeg(reply: FastifyReply, content: Uint8Array): FastifyReply {
  return reply.type('image/jpeg').send(content);
}

export function registerPhotoRoutes(app: HttpApp): void {
  app.post(
    '/records/:id/photo',
    {
      config: { uploadField: 'photo' },
      schema: {
        description: 'Takes a JPEG. A record keeps its first photo.',
        params: idParamsSchema,
        response: { 200: photoReferenceSchema },
      },
    },
    async request => {
      const content = await readUploadedFile(request, MAX_PHOTO_BYTES);
      return saveRecordPhoto(request.context, request.params.id, content);
    },
  );

  const schema = { params: idParamsSchema, produces: ['image/jpeg'] };
  app.get('/records/:id/photo', { schema }, async ({ context, params }, reply) =>
    sendJpeg(reply, await getRecordPhoto(context, params.id)),
  );
  app.get('/photos/:id', { schema }, async ({ context, params }, reply) =>
    sendJpeg(reply, await getPhoto(context, params.id)),
  );
}
