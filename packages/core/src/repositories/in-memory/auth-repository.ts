import type { Caller, Session } from '../../model/session';
import type { AuthRepository, Credentials } from '../database';
import type { CompanyRows } from './tables';

export function listCredentials(rowsByCompanyId: Map<string, CompanyRows>): Credentials[] {
  return [...rowsByCompanyId.values()].flatMap(rows => [...(rows.users?.values() ?? [])]);
}

function findCaller(rows: CompanyRows, { userId, deviceId }: Session): Caller | undefined {
  const user = userId === null ? undefined : rows.users?.get(userId)?.user;
  if (user?.active) {
    return { kind: 'user', user };
  }
  const device = deviceId === null ? undefined : rows.devices?.get(deviceId);
  return device && !device.revoked ? { kind: 'terminal', device } : undefined;
}

export function createAuthRepository(rowsByCompanyId: Map<string, CompanyRows>): AuthRepository {
  const loginWindowByKey = new Map<string, { attemptCount: number; endsAt: string }>();
  return {
    findCredentials: async email =>
      listCredentials(rowsByCompanyId).find(({ user }) => user.active && user.email === email),

    findSession: async sessionId => {
      for (const [companyId, rows] of rowsByCompanyId) {
        const session = rows.sessions?.get(sessionId);
        const company = rows.company?.get(companyId);
        const caller = session && findCaller(rows, session);
        if (session && company && caller) {
          return { session, company, caller };
        }
      }
      return undefined;
    },

    countLoginAttempt: async (key, now, windowEndsAt) => {
      const storedWindow = loginWindowByKey.get(key);
      const loginWindow =
        storedWindow && storedWindow.endsAt > now
          ? storedWindow
          : { attemptCount: 0, endsAt: windowEndsAt };
      loginWindow.attemptCount += 1;
      loginWindowByKey.set(key, loginWindow);
      return loginWindow.attemptCount;
    },

    clearLoginAttempts: async key => {
      loginWindowByKey.delete(key);
    },

    removeExpiredRows: async now => {
      for (const [key, { endsAt }] of loginWindowByKey) {
        if (endsAt < now) {
          loginWindowByKey.delete(key);
        }
      }
      for (const { sessions } of rowsByCompanyId.values()) {
        sessions?.forEach(({ id, expiresAt }) => {
          if (expiresAt !== null && expiresAt < now) {
            sessions.delete(id);
          }
        });
      }
    },
  };
}
