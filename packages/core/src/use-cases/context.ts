import type { Company } from '../model/company';
import { toInstant } from '../model/primitives';
import type { Caller } from '../model/session';
import type { Repositories } from '../repositories/repositories';
import { getLocalDate } from '../timesheet/local-time';
import type { ExportQueue } from './payroll/export-queue';

export interface Clock {
  getNowMs(): number;
}

export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  verifyPassword(password: string, passwordHash: string): Promise<boolean>;
}

/** What each host (server, in-memory server, demo) supplies to the use cases. */
export interface HostServices {
  clock: Clock;
  createId(): string;
  passwordHasher: PasswordHasher;
  exportQueue: ExportQueue;
}

/** The context of work that has no caller, such as a background task. */
export interface CompanyContext extends HostServices {
  company: Company;
  repositories: Repositories;
}

export interface UseCaseContext extends CompanyContext {
  caller: Caller;
}

/** Runs `work` with a copy of `context` whose repositories are one transaction. */
export function runInTransaction<Context extends CompanyContext, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return context.repositories.runInTransaction(repositories => work({ ...context, repositories }));
}

export function getNowInstant({ clock }: Pick<HostServices, 'clock'>): string {
  return toInstant(clock.getNowMs());
}

export function getToday({ clock, company }: CompanyContext): string {
  return getLocalDate(clock.getNowMs(), company.timezone);
}
