import { DomainError } from '@tapsheet/core/errors';
import type { Database } from '@tapsheet/core/repositories/database';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import type { SessionService } from '../auth/session-service';
import type { HttpApp } from './http-app';

const BEARER_PREFIX = /^Bearer /i;

/** Authenticates every route that does not opt out, before its body is read. */
export function registerAuthentication(
  app: HttpApp,
  database: Database,
  host: HostServices,
  sessions: SessionService,
): void {
  app.decorateRequest('context');
  app.decorateRequest('sessionId', '');

  app.addHook('onRequest', async request => {
    const { isPublic, allowsTemporaryPassword } = request.routeOptions.config;
    if (isPublic || request.is404) {
      return;
    }
    const accessToken = (request.headers.authorization ?? '').replace(BEARER_PREFIX, '');
    const { session, company, caller } = await sessions.resolveAccessToken(accessToken);
    if (caller.kind === 'user' && caller.user.mustChangePassword && !allowsTemporaryPassword) {
      throw new DomainError(
        'passwordChangeRequired',
        'temporary password must be changed through POST /auth/password',
      );
    }
    request.sessionId = session.id;
    request.context = {
      ...host,
      company,
      caller,
      repositories: database.getRepositories(company.id),
    };
  });
}
