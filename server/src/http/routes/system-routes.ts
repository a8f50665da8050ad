import { DomainError } from '@tapsheet/core/errors';
import type { Database } from '@tapsheet/core/repositories/database';
import type { HttpApp } from '../http-app';

export function registerSystemRoutes(app: HttpApp, database: Database): void {
  app.get('/health', { config: { isPublic: true } }, async () => {
    await database.checkConnection().catch(() => {
      throw new DomainError('serviceUnavailable', 'database is unreachable');
    });
    return { status: 'ok' };
  });

  app.get('/openapi.json', { config: { isPublic: true } }, async () => app.swagger());
}
