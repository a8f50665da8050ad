import type { AuthRepository, ResolvedSession } from '@tapsheet/core/repositories/database';
import { sql, type Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Tables } from '../tables';

// Every request runs this, and planning it takes longer than executing it. A named query is
// prepared once per connection, which `pg` supports and Kysely does not.
const FIND_SESSION = {
  name: 'findSession',
  text: `
    select
      to_jsonb(sessions) - 'companyId' as session,
      to_json(companies) as company,
      case when users.active
        then json_build_object('kind', 'user', 'user', to_jsonb(users) - 'passwordHash')
        else json_build_object('kind', 'terminal', 'device', to_jsonb(devices) - 'companyId')
      end as caller
    from sessions
    join companies on companies.id = sessions."companyId"
    left join users on (users."companyId", users.id) = (companies.id, sessions."userId")
    left join devices on (devices."companyId", devices.id) = (companies.id, sessions."deviceId")
    where sessions.id = $1 and (users.active or not devices.revoked)
  `,
};

export function createAuthRepository(db: Kysely<Tables>, pool: Pool): AuthRepository {
  return {
    findCredentials: async email => {
      const row = await db
        .selectFrom('users')
        .selectAll()
        .where('email', '=', email)
        .where('active', '=', true)
        .executeTakeFirst();
      if (!row) {
        return undefined;
      }
      const { passwordHash, ...user } = row;
      return { user, passwordHash };
    },

    findSession: async sessionId => {
      const { rows } = await pool.query<ResolvedSession>({ ...FIND_SESSION, values: [sessionId] });
      return rows[0];
    },

    countLoginAttempt: async (key, now, windowEndsAt) => {
      await db
        .deleteFrom('login_windows')
        .where('key', '=', key)
        .where('endsAt', '<=', now)
        .execute();
      const { attemptCount } = await db
        .insertInto('login_windows')
        .values({ key, attemptCount: 1, endsAt: windowEndsAt })
        .onConflict(conflict =>
          conflict
            .column('key')
            .doUpdateSet({ attemptCount: sql`login_windows."attemptCount" + 1` }),
        )
        .returning('attemptCount')
        .executeTakeFirstOrThrow();
      return attemptCount;
    },

    clearLoginAttempts: async key => {
      await db.deleteFrom('login_windows').where('key', '=', key).execute();
    },

    removeExpiredRows: async now => {
      await db.deleteFrom('login_windows').where('endsAt', '<', now).execute();
      await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    },
  };
}
