import { once } from 'node:events';
import cors from '@fastify/cors';
import { DomainError } from '@tapsheet/core/errors';
import type { HttpApp } from '@tapsheet/server/http/http-app';
import { z } from 'zod';
import { FAULTS, type Fault } from '../dev-settings';

const FAULT_ROUTE = '/dev/fault';

export interface FaultSwitch {
  fault: Fault;
}

/** Lets the browser preview call the API, and adds `PUT /dev/fault`, which makes requests fail. */
export async function registerDevPlugins(app: HttpApp, faultSwitch: FaultSwitch): Promise<void> {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: '*',
    exposedHeaders: '*',
  });

  app.put(
    FAULT_ROUTE,
    {
      config: { isPublic: true },
      schema: { hide: true, body: z.object({ fault: z.enum(FAULTS) }) },
    },
    async ({ body }) => Object.assign(faultSwitch, body),
  );

  app.addHook('onRequest', async (request, reply) => {
    if (request.url === FAULT_ROUTE) {
      return;
    }
    const message = `forced by fault "${faultSwitch.fault}"`;
    if (faultSwitch.fault === 'timeout') {
      reply.hijack();
      await once(reply.raw, 'close');
    } else if (faultSwitch.fault === '401') {
      throw new DomainError('unauthorized', message);
    } else if (faultSwitch.fault === '422' && request.method !== 'GET') {
      await reply.code(422).send({ error: { code: 'invalidInput', message } });
    } else if (faultSwitch.fault === '500') {
      await reply.code(500).send({ error: { code: 'internalError', message } });
    }
  });
}
