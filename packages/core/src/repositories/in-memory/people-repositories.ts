import { pick } from 'es-toolkit';
import { requireFound } from '../../errors';
import type { Session } from '../../model/session';
import type { User } from '../../model/user';
import type { Credentials } from '../database';
import {
  EMPLOYEE_NAME_FIELDS,
  type ChipRepository,
  type EmployeeRepository,
  type SessionRepository,
  type UserRepository,
} from '../people-repositories';
import { requireUnique } from './constraints';
import { matchAnyOf, matchUpdatedAfter } from './filters';
import { putRowsById, type TableProvider } from './tables';

export function createEmployeeRepository(getTable: TableProvider): EmployeeRepository {
  const table = getTable('employees');
  return {
    list: async ({ ids, updatedAfter } = {}) =>
      table.listRows().filter(matchAnyOf('id', ids)).filter(matchUpdatedAfter(updatedAfter)),
    listNames: async () => table.listRows().map(employee => pick(employee, EMPLOYEE_NAME_FIELDS)),
    lock: async ids => table.listRows().filter(matchAnyOf('id', ids)),
    save: async employees => {
      requireUnique(table.listRows(), employees, {
        errorCode: 'personalNoInUse',
        getValue: employee => employee.personalNo,
      });
      putRowsById(table, employees);
    },
  };
}

export function createChipRepository(getTable: TableProvider): ChipRepository {
  const table = getTable('chips');
  return {
    list: async ({ uids, employeeIds, updatedAfter } = {}) =>
      table
        .listRows()
        .filter(matchAnyOf('uid', uids))
        .filter(matchAnyOf('employeeId', employeeIds))
        .filter(matchUpdatedAfter(updatedAfter)),
    save: async chips => chips.forEach(chip => table.putRow(chip.uid, chip)),
  };
}

export function createUserRepository(
  getTable: TableProvider,
  listUsersOfAllCompanies: () => User[],
): UserRepository {
  const table = getTable('users');

  function getCredentials(userId: string): Credentials {
    return requireFound(table.getRow(userId), 'user', userId);
  }

  function putUser(user: User, passwordHash: string): void {
    const storedUsers = listUsersOfAllCompanies();
    requireUnique(storedUsers, [user], {
      errorCode: 'emailInUse',
      getValue: ({ active, email }) => (active ? email : null),
    });
    requireUnique(storedUsers, [user], {
      errorCode: 'employeeHasUser',
      getValue: ({ active, employeeId }) => (active ? employeeId : null),
    });
    table.putRow(user.id, { user, passwordHash });
  }

  return {
    list: async ({ ids, employeeIds } = {}) =>
      table
        .listRows()
        .map(({ user }) => user)
        .filter(matchAnyOf('id', ids))
        .filter(matchAnyOf('employeeId', employeeIds)),
    insert: async (user, passwordHash) => putUser(user, passwordHash),
    update: async user => putUser(user, getCredentials(user.id).passwordHash),
    getPasswordHash: async userId => getCredentials(userId).passwordHash,
    setPasswordHash: async (userId, passwordHash) =>
      putUser(getCredentials(userId).user, passwordHash),
  };
}

export function createSessionRepository(getTable: TableProvider): SessionRepository {
  const table = getTable('sessions');

  function removeSessions(predicate: (session: Session) => boolean): void {
    table
      .listRows()
      .filter(predicate)
      .forEach(session => table.removeRow(session.id));
  }

  return {
    insert: async session => table.putRow(session.id, session),
    setExpiry: async (id, expiresAt) => {
      const session = table.getRow(id);
      if (session) {
        table.putRow(id, { ...session, expiresAt });
      }
    },
    remove: async id => table.removeRow(id),
    removeByUser: async userId => removeSessions(session => session.userId === userId),
    removeByDevice: async deviceId => removeSessions(session => session.deviceId === deviceId),
  };
}
