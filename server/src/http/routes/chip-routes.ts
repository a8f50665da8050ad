import { chipInputSchema, chipParamsSchema } from '@tapsheet/core/api/chips';
import { createListSchema } from '@tapsheet/core/api/common';
import { chipSchema } from '@tapsheet/core/model/chip';
import { deactivateChip, enrolChip, listChips } from '@tapsheet/core/use-cases/chips/chips';
import type { HttpApp } from '../http-app';

export function registerChipRoutes(app: HttpApp): void {
  app.get(
    '/chips',
    { schema: { response: { 200: createListSchema(chipSchema) } } },
    ({ context }) => listChips(context),
  );

  app.post(
    '/chips',
    { schema: { body: chipInputSchema, response: { 201: chipSchema } } },
    async ({ context, body }, reply) => reply.code(201).send(await enrolChip(context, body)),
  );

  app.delete(
    '/chips/:uid',
    { schema: { params: chipParamsSchema, response: { 200: chipSchema } } },
    ({ context, params }) => deactivateChip(context, params.uid),
  );
}
