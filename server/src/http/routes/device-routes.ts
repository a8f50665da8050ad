import { createListSchema, idParamsSchema } from '@tapsheet/core/api/common';
import {
  deviceChangesSchema,
  deviceInputSchema,
  deviceRegistrationSchema,
  deviceViewSchema,
} from '@tapsheet/core/api/devices';
import {
  createDevice,
  listDevices,
  revokeDevice,
  updateDevice,
} from '@tapsheet/core/use-cases/devices/devices';
import type { SessionService } from '../../auth/session-service';
import type { HttpApp } from '../http-app';

export function registerDeviceRoutes(app: HttpApp, sessions: SessionService): void {
  app.get(
    '/devices',
    { schema: { response: { 200: createListSchema(deviceViewSchema) } } },
    ({ context }) => listDevices(context),
  );

  app.post(
    '/devices',
    { schema: { body: deviceInputSchema, response: { 201: deviceRegistrationSchema } } },
    async ({ context, body }, reply) => {
      const { device } = await createDevice(context, body);
      const tokens =
        device.mode === 'terminal'
          ? await sessions.startTerminalSession(context.company.id, device.id)
          : undefined;
      return reply.code(201).send({ device, ...tokens });
    },
  );

  app.patch(
    '/devices/:id',
    {
      schema: {
        params: idParamsSchema,
        body: deviceChangesSchema,
        response: { 200: deviceViewSchema },
      },
    },
    ({ context, params, body }) => updateDevice(context, params.id, body),
  );

  app.delete(
    '/devices/:id',
    { schema: { params: idParamsSchema, response: { 200: deviceViewSchema } } },
    ({ context, params }) => revokeDevice(context, params.id),
  );
}
