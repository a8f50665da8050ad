import { DomainError } from '@tapsheet/core/errors';
import type { Database } from '@tapsheet/core/repositories/database';
import { z } from 'zod';
import type { HttpApp } from '../http-app';

const healthSchema = { response: { 200: z.object({ status: z.string() }) } };
const documentSchema = { response: { 200: z.unknown().describe('This document.') } };

export function registerSystemRoutes(app: HttpApp, database: Database): void {
  app.get('/health', { config: { isPublic: true }, schema: healthSchema }, async () => {
    await database.checkConnection().catch(() => {
      throw new DomainError('serviceUnavailable', 'database is unreachable');
    });
    return { status: 'ok' };
  });

  app.get('/openapi.json', { config: { isPublic: true }, schema: documentSchema }, async () =>
    app.swagger(),
  );
}
