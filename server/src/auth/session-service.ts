import { createHash, randomBytes } from 'node:crypto';
import type { JWT } from '@fastify/jwt';
import type { Tokens } from '@tapsheet/core/api/auth';
import { DomainError } from '@tapsheet/core/errors';
import { idSchema, toInstant } from '@tapsheet/core/model/primitives';
import type { Session } from '@tapsheet/core/model/session';
import type { User } from '@tapsheet/core/model/user';
import type { Database, ResolvedSession } from '@tapsheet/core/repositories/database';
import { DAY_MS } from '@tapsheet/core/timesheet/local-time';
import type { HostServices } from '@tapsheet/core/use-cases/context';

const ACCESS_TOKEN_LIFETIME = '15m';
const USER_SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export interface SessionService {
  startUserSession(user: User): Promise<Tokens>;
  startTerminalSession(companyId: string, deviceId: string): Promise<Tokens>;
  /** The refresh token is not rotated, so a lost response cannot end a session. */
  refreshTokens(refreshToken: string): Promise<Tokens>;
  /** Reads the session on every call, so that revocation and changed rights apply at once. */
  resolveAccessToken(accessToken: string): Promise<ResolvedSession>;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function createSessionService(
  database: Database,
  host: HostServices,
  jwt: JWT,
): SessionService {
  function getUserSessionExpiry(): string {
    return toInstant(host.clock.getNowMs() + USER_SESSION_IDLE_TIMEOUT_MS);
  }

  function signAccessToken(sessionId: string): string {
    return jwt.sign({ sessionId }, { expiresIn: ACCESS_TOKEN_LIFETIME });
  }

  function readSessionId(accessToken: string): string {
    try {
      return jwt.verify<{ sessionId: string }>(accessToken).sessionId;
    } catch {
      throw new DomainError('unauthorized', 'access token is missing, invalid or expired');
    }
  }

  async function startSession(
    companyId: string,
    owner: Pick<Session, 'userId' | 'deviceId' | 'expiresAt'>,
  ): Promise<Tokens> {
    const id = host.createId();
    const refreshToken = `${id}.${randomBytes(32).toString('base64url')}`;
    await database
      .getRepositories(companyId)
      .sessions.insert({ id, ...owner, refreshTokenHash: hashToken(refreshToken) });
    return { accessToken: signAccessToken(id), refreshToken };
  }

  async function requireSession(sessionId: string | undefined): Promise<ResolvedSession> {
    const { data: id } = idSchema.safeParse(sessionId);
    const resolved = id === undefined ? undefined : await database.auth.findSession(id);
    const expiresAt = resolved?.session.expiresAt;
    if (!resolved || (expiresAt && Date.parse(expiresAt) <= host.clock.getNowMs())) {
      throw new DomainError('unauthorized', 'session is unknown, expired or revoked');
    }
    return resolved;
  }

  return {
    startUserSession: user =>
      startSession(user.companyId, {
        userId: user.id,
        deviceId: null,
        expiresAt: getUserSessionExpiry(),
      }),

    startTerminalSession: (companyId, deviceId) =>
      startSession(companyId, { userId: null, deviceId, expiresAt: null }),

    refreshTokens: async refreshToken => {
      const { session, company } = await requireSession(refreshToken.split('.')[0]);
      if (session.refreshTokenHash !== hashToken(refreshToken)) {
        throw new DomainError('unauthorized', 'refreshToken does not match its session');
      }
      if (session.expiresAt !== null) {
        await database
          .getRepositories(company.id)
          .sessions.setExpiry(session.id, getUserSessionExpiry());
      }
      return { accessToken: signAccessToken(session.id), refreshToken };
    },

    resolveAccessToken: async accessToken => requireSession(readSessionId(accessToken)),
  };
}
