import { centreChangesSchema, centreInputSchema } from '@tapsheet/core/api/catalogs';
import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import { centreSchema } from '@tapsheet/core/model/catalog';
import {
  createCentre,
  deleteCentre,
  listCentres,
  updateCentre,
} from '@tapsheet/core/use-cases/catalogs/centres';
import type { HttpApp } from '../http-app';

export function registerCatalogRoutes(app: HttpApp): void {
  app.get(
    '/centres',
    { schema: { response: { 200: createListSchema(centreSchema) } } },
    ({ context }) => listCentres(context),
  );

  app.post(
    '/centres',
    { schema: { body: centreInputSchema, response: { 201: centreSchema } } },
    async ({ context, body }, reply) => reply.code(201).send(await createCentre(context, body)),
  );

  app.patch(
    '/centres/:id',
    {
      schema: {
        params: idParamsSchema,
        body: centreChangesSchema,
        response: { 200: centreSchema },
      },
    },
    ({ context, params, body }) => updateCentre(context, params.id, body),
  );

  app.delete(
    '/centres/:id',
    { schema: { params: idParamsSchema, response: { 200: centreSchema } } },
    ({ context, params }) => deleteCentre(context, params.id),
  );
}
