import type { Chip } from '../model/chip';
import type { Employee } from '../model/employee';
import type { Session } from '../model/session';
import type { User } from '../model/user';

export const EMPLOYEE_NAME_FIELDS = ['id', 'name', 'personalNo', 'photoRef'] as const;
type EmployeeName = Pick<Employee, (typeof EMPLOYEE_NAME_FIELDS)[number]>;

export interface EmployeeRepository {
  /** Includes archived employees. */
  list(filter?: { ids?: string[]; updatedAfter?: string }): Promise<Employee[]>;
  /** Like `list` for all employees, without the cost of reading their terms. */
  listNames(): Promise<EmployeeName[]>;
  /**
   * Returns the employees and locks them until the transaction ends. Every write to an employee's
   * attendance and every month close takes this lock first, which serializes them per employee.
   */
  lock(ids: string[]): Promise<Employee[]>;
  /** Replaces the terms too. Throws `personalNoInUse`. */
  save(employees: Employee[]): Promise<void>;
}

export interface ChipRepository {
  list(filter?: {
    uids?: string[];
    employeeIds?: string[];
    updatedAfter?: string;
  }): Promise<Chip[]>;
  /** Upserts by `uid`. */
  save(chips: Chip[]): Promise<void>;
}

/**
 * Writes throw `emailInUse` (across companies) or `employeeHasUser`; inactive users take no part.
 */
export interface UserRepository {
  /** Includes inactive users. */
  list(filter?: { ids?: string[]; employeeIds?: string[] }): Promise<User[]>;
  insert(user: User, passwordHash: string): Promise<void>;
  update(user: User): Promise<void>;
  getPasswordHash(userId: string): Promise<string>;
  setPasswordHash(userId: string, passwordHash: string): Promise<void>;
}

export interface SessionRepository {
  insert(session: Session): Promise<void>;
  /** Does nothing when the session was removed. */
  setExpiry(id: string, expiresAt: string): Promise<void>;
  remove(id: string): Promise<void>;
  removeByUser(userId: string): Promise<void>;
  removeByDevice(deviceId: string): Promise<void>;
}
