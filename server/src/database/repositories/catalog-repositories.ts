import {
  centreSchema,
  interruptionTypeSchema,
  jobSchema,
  type CatalogItem,
} from '@tapsheet/core/model/catalog';
import type { CatalogRepository } from '@tapsheet/core/repositories/company-repositories';
import type { Repositories } from '@tapsheet/core/repositories/repositories';
import { sql, type RawBuilder } from 'kysely';
import { matchAnyOf, matchUpdatedAfter, upsertRows, type CompanyScope } from '../queries';

interface CatalogTable {
  name: 'centres' | 'jobs' | 'interruption_types';
  columns: string[];
  /** Selects the `companyId` and the item's id of every row that refers to an item. */
  references: RawBuilder<unknown>;
}

const CENTRES: CatalogTable = {
  name: 'centres',
  columns: centreSchema.keyof().options,
  references: sql`
    select "companyId", "centreId" from employment_terms
    union all select "companyId", "centreId" from jobs where not deleted
    union all select "companyId", unnest("centreIds") from devices
    union all select "companyId", unnest("centreIds") from users
  `,
};

const JOBS: CatalogTable = {
  name: 'jobs',
  columns: jobSchema.keyof().options,
  references: sql`select "companyId", "jobId" from records`,
};

const INTERRUPTION_TYPES: CatalogTable = {
  name: 'interruption_types',
  columns: interruptionTypeSchema.keyof().options,
  references: sql`
    select "companyId", "interruptionTypeId" from absences
    union all select "companyId", "interruptionTypeId" from approval_requests
    union all select "companyId", "interruptionTypeId" from records
  `,
};

function createCatalogRepository<Item extends CatalogItem>(
  scope: CompanyScope,
  table: CatalogTable,
): CatalogRepository<Item> {
  const { db, companyId } = scope;
  return {
    list: async ({ ids, updatedAfter } = {}) => {
      const { rows } = await sql<Item>`
        select ${sql.join(table.columns.map(sql.ref))} from ${sql.table(table.name)}
        where "companyId" = ${companyId}
          and ${matchAnyOf('id', ids)} and ${matchUpdatedAfter(updatedAfter)}
      `.execute(db);
      return rows;
    },
    save: items => upsertRows(scope, table.name, items),
    isInUse: async id => {
      const { rows } = await sql`
        select 1 from (${table.references}) as reference ("companyId", "itemId")
        where "companyId" = ${companyId} and "itemId" = ${id} limit 1
      `.execute(db);
      return rows.length > 0;
    },
  };
}

export function createCatalogRepositories(
  scope: CompanyScope,
): Pick<Repositories, 'centres' | 'jobs' | 'interruptionTypes'> {
  return {
    centres: createCatalogRepository(scope, CENTRES),
    jobs: createCatalogRepository(scope, JOBS),
    interruptionTypes: createCatalogRepository(scope, INTERRUPTION_TYPES),
  };
}
