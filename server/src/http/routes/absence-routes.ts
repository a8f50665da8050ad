import {
  absenceChangesSchema,
  absenceDeletionSchema,
  absenceInputSchema,
  absenceQuerySchema,
} from '@tapsheet/core/api/absences';
import { createListSchema, idParamsSchema, parseInput } from '@tapsheet/core/api/common';
import { editLogViewSchema } from '@tapsheet/core/api/record-edits';
import { absenceSchema } from '@tapsheet/core/model/absence';
import { createAbsence, editAbsence } from '@tapsheet/core/use-cases/absences/absence-edits';
import { getAbsence, listAbsences } from '@tapsheet/core/use-cases/absences/absence-queries';
import { listAbsenceEdits } from '@tapsheet/core/use-cases/records/edit-history';
import type { HttpApp } from '../http-app';

export function registerAbsenceRoutes(app: HttpApp): void {
  app.get(
    '/absences',
    {
      schema: {
        querystring: absenceQuerySchema,
        response: { 200: createListSchema(absenceSchema) },
      },
    },
    ({ context, query }) => listAbsences(context, query),
  );

  app.post(
    '/absences',
    { schema: { body: absenceInputSchema, response: { 201: absenceSchema } } },
    async ({ context, body }, reply) => reply.code(201).send(await createAbsence(context, body)),
  );

  app.get(
    '/absences/:id',
    { schema: { params: idParamsSchema, response: { 200: absenceSchema } } },
    ({ context, params }) => getAbsence(context, params.id),
  );

  app.patch(
    '/absences/:id',
    {
      schema: {
        params: idParamsSchema,
        body: absenceChangesSchema,
        response: { 200: absenceSchema },
      },
    },
    ({ context, params, body }) => editAbsence(context, params.id, body),
  );

  // Not every HTTP client sends a body with DELETE, so `reason` may also be in the query.
  app.delete(
    '/absences/:id',
    {
      schema: {
        params: idParamsSchema,
        querystring: absenceDeletionSchema.pick({ reason: true }).partial(),
        body: absenceDeletionSchema.partial(),
        response: { 200: absenceSchema },
      },
    },
    ({ context, params, query, body }) => {
      const deletion = parseInput(absenceDeletionSchema, { ...query, ...body });
      return editAbsence(context, params.id, { ...deletion, deleted: true });
    },
  );

  app.get(
    '/absences/:id/edits',
    { schema: { params: idParamsSchema, response: { 200: createListSchema(editLogViewSchema) } } },
    ({ context, params }) => listAbsenceEdits(context, params.id),
  );
}
