import {
  loginInputSchema,
  loginResultSchema,
  passwordChangeSchema,
  profileSchema,
  refreshInputSchema,
  tokensSchema,
  type LoginResult,
} from '@tapsheet/core/api/auth';
import type { User } from '@tapsheet/core/model/user';
import type { Database } from '@tapsheet/core/repositories/database';
import { requireUser } from '@tapsheet/core/use-cases/access';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import { revokeCallerTerminal } from '@tapsheet/core/use-cases/devices/devices';
import { getProfile } from '@tapsheet/core/use-cases/users/profile';
import { changeOwnPassword } from '@tapsheet/core/use-cases/users/passwords';
import { z } from 'zod';
import { createCredentialVerifier } from '../../auth/credential-verifier';
import { createPasswordThrottle } from '../../auth/password-throttle';
import type { SessionService } from '../../auth/session-service';
import type { HttpApp } from '../http-app';

export function registerAuthRoutes(
  app: HttpApp,
  database: Database,
  host: HostServices,
  sessions: SessionService,
): void {
  const verifyCredentials = createCredentialVerifier(database.auth, host);
  const throttleAttempt = createPasswordThrottle(database.auth, host.clock);

  async function signInUser(user: User): Promise<LoginResult> {
    const company = await database.getRepositories(user.companyId).company.get();
    return { ...(await sessions.startUserSession(user)), user, company };
  }

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: { body: loginInputSchema, response: { 200: loginResultSchema } },
    },
    async ({ body, ip }) =>
      signInUser(await throttleAttempt(body.email, ip, () => verifyCredentials(body))),
  );

  app.post(
    '/auth/refresh',
    {
      config: { isPublic: true },
      schema: { body: refreshInputSchema, response: { 200: tokensSchema } },
    },
    ({ body }) => sessions.refreshTokens(body.refreshToken),
  );

  app.get(
    '/auth/profile',
    { config: { allowsTemporaryPassword: true }, schema: { response: { 200: profileSchema } } },
    ({ context }) => getProfile(context),
  );

  app.post(
    '/auth/password',
    {
      config: { allowsTemporaryPassword: true },
      schema: { body: passwordChangeSchema, response: { 200: loginResultSchema } },
    },
    async ({ context, body, ip }) => {
      const { email } = requireUser(context.caller);
      return signInUser(await throttleAttempt(email, ip, () => changeOwnPassword(context, body)));
    },
  );

  app.post(
    '/auth/logout',
    { config: { allowsTemporaryPassword: true }, schema: { response: { 204: z.null() } } },
    async ({ context, sessionId }, reply) => {
      await revokeCallerTerminal(context);
      await context.repositories.sessions.remove(sessionId);
      return reply.code(204).send(null);
    },
  );
}
