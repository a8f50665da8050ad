import type { Company } from '../model/company';
import type { Caller, Session } from '../model/session';
import type { User } from '../model/user';
import type { Repositories } from './repositories';

export interface Credentials {
  user: User;
  passwordHash: string;
}

export interface ResolvedSession {
  session: Session;
  company: Company;
  caller: Caller;
}

/** The lookups that run before the caller's company is known. */
export interface AuthRepository {
  /** Finds an active user. */
  findCredentials(email: string): Promise<Credentials | undefined>;
  /** Finds the session of an active user or of a device that is not revoked. */
  findSession(sessionId: string): Promise<ResolvedSession | undefined>;
  /**
   * Counts one attempt under `key` and returns the count of the current window. When no window is
   * open at `now`, it starts one that ends at `windowEndsAt`.
   */
  countLoginAttempt(key: string, now: string, windowEndsAt: string): Promise<number>;
  clearLoginAttempts(key: string): Promise<void>;
  /** Removes the sessions and login windows that ended before `now`. */
  removeExpiredRows(now: string): Promise<void>;
}

export interface Database {
  auth: AuthRepository;
  getRepositories(companyId: string): Repositories;
  listCompanies(): Promise<Company[]>;
  /** Rejects when the database does not answer. */
  checkConnection(): Promise<void>;
}
