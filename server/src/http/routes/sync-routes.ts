import {
  changesQuerySchema,
  deviceReportSchema,
  phoneRegistrationSchema,
  syncDataSchema,
} from '@tapsheet/core/api/sync';
import { deviceSchema } from '@tapsheet/core/model/device';
import { getBootstrap, getChanges } from '@tapsheet/core/use-cases/sync/sync-data';
import { registerPhone } from '@tapsheet/core/use-cases/sync/sync-devices';
import type { HttpApp } from '../http-app';

export function registerSyncRoutes(app: HttpApp): void {
  app.get(
    '/sync/bootstrap',
    { schema: { querystring: deviceReportSchema, response: { 200: syncDataSchema } } },
    ({ context, query }) => getBootstrap(context, query),
  );

  app.get(
    '/sync/changes',
    { schema: { querystring: changesQuerySchema, response: { 200: syncDataSchema } } },
    ({ context, query }) => getChanges(context, query),
  );

  app.post(
    '/sync/phones',
    { schema: { body: phoneRegistrationSchema, response: { 201: deviceSchema } } },
    async ({ context, body }, reply) => reply.code(201).send(await registerPhone(context, body)),
  );
}
