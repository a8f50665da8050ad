import { userSchema } from '@tapsheet/core/model/user';
import type {
  SessionRepository,
  UserRepository,
} from '@tapsheet/core/repositories/people-repositories';
import type { Updateable } from 'kysely';
import { rethrowConstraintError } from '../constraint-errors';
import { insertRows, matchAnyOf, type CompanyScope } from '../queries';
import type { Tables } from '../tables';

const USER_COLUMNS = userSchema.keyof().options;

export function createUserRepository({ db, companyId }: CompanyScope): UserRepository {
  async function updateUser(id: string, changes: Updateable<Tables['users']>): Promise<void> {
    await db
      .updateTable('users')
      .set(changes)
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .execute()
      .catch(rethrowConstraintError);
  }

  return {
    list: ({ ids, employeeIds } = {}) =>
      db
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('companyId', '=', companyId)
        .where(matchAnyOf('id', ids))
        .where(matchAnyOf('employeeId', employeeIds))
        .execute(),
    insert: async (user, passwordHash) => {
      await db
        .insertInto('users')
        .values({ ...user, companyId, passwordHash })
        .execute()
        .catch(rethrowConstraintError);
    },
    update: user => updateUser(user.id, user),
    getPasswordHash: async userId => {
      const { passwordHash } = await db
        .selectFrom('users')
        .select('passwordHash')
        .where('companyId', '=', companyId)
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      return passwordHash;
    },
    setPasswordHash: (userId, passwordHash) => updateUser(userId, { passwordHash }),
  };
}

export function createSessionRepository(scope: CompanyScope): SessionRepository {
  async function removeSessions(column: 'id' | 'userId' | 'deviceId', id: string): Promise<void> {
    await scope.db
      .deleteFrom('sessions')
      .where('companyId', '=', scope.companyId)
      .where(column, '=', id)
      .execute();
  }

  return {
    insert: session => insertRows(scope, 'sessions', [session]),
    setExpiry: async (id, expiresAt) => {
      await scope.db
        .updateTable('sessions')
        .set({ expiresAt })
        .where('companyId', '=', scope.companyId)
        .where('id', '=', id)
        .execute();
    },
    remove: id => removeSessions('id', id),
    removeByUser: userId => removeSessions('userId', userId),
    removeByDevice: deviceId => removeSessions('deviceId', deviceId),
  };
}
