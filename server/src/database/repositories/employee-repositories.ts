import { chipSchema } from '@tapsheet/core/model/chip';
import { employeeSchema, employmentTermSchema, type Employee } from '@tapsheet/core/model/employee';
import {
  EMPLOYEE_NAME_FIELDS,
  type ChipRepository,
  type EmployeeRepository,
} from '@tapsheet/core/repositories/people-repositories';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  insertRows,
  joinColumns,
  matchAnyOf,
  matchUpdatedAfter,
  runInTransaction,
  upsertRows,
  type CompanyScope,
} from '../queries';
import type { Tables } from '../tables';

const EMPLOYEE_COLUMNS = employeeSchema.omit({ terms: true }).keyof().options;
const TERM_COLUMNS = employmentTermSchema.keyof().options;
const CHIP_COLUMNS = chipSchema.keyof().options;

const TERMS_SELECTION = sql<Employee['terms']>`(
  select json_agg(term order by "validFrom") from (
    select ${joinColumns(TERM_COLUMNS)} from employment_terms
    where "companyId" = employees."companyId" and "employeeId" = employees.id
  ) as term
)`.as('terms');

function selectEmployees(
  { db, companyId }: CompanyScope,
  ids: string[] | undefined,
): SelectQueryBuilder<Tables, 'employees', Employee> {
  return db
    .selectFrom('employees')
    .select([...EMPLOYEE_COLUMNS, TERMS_SELECTION])
    .where('companyId', '=', companyId)
    .where(matchAnyOf('id', ids));
}

async function saveEmployees(scope: CompanyScope, employees: Employee[]): Promise<void> {
  const employeeIds = employees.map(employee => employee.id);
  const employeeRows = employees.map(({ terms, ...row }) => row);
  const termRows = employees.flatMap(({ id, terms }) =>
    terms.map(term => ({ ...term, employeeId: id })),
  );
  await upsertRows(scope, 'employees', employeeRows);
  await scope.db
    .deleteFrom('employment_terms')
    .where('companyId', '=', scope.companyId)
    .where(matchAnyOf('employeeId', employeeIds))
    .execute();
  await insertRows(scope, 'employment_terms', termRows);
}

export function createEmployeeRepository(scope: CompanyScope): EmployeeRepository {
  return {
    list: ({ ids, updatedAfter } = {}) =>
      selectEmployees(scope, ids).where(matchUpdatedAfter(updatedAfter)).execute(),
    listNames: () =>
      scope.db
        .selectFrom('employees')
        .select(EMPLOYEE_NAME_FIELDS)
        .where('companyId', '=', scope.companyId)
        .execute(),
    lock: async ids => {
      // A fixed order prevents deadlocks between transactions that lock overlapping sets.
      await scope.db
        .selectFrom('employees')
        .select('id')
        .where('companyId', '=', scope.companyId)
        .where(matchAnyOf('id', ids))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      // A second statement sees the terms that the previous lock holder committed.
      return selectEmployees(scope, ids).execute();
    },
    save: employees =>
      runInTransaction(scope, transaction => saveEmployees(transaction, employees)),
  };
}

export function createChipRepository(scope: CompanyScope): ChipRepository {
  return {
    list: ({ uids, employeeIds, updatedAfter } = {}) =>
      scope.db
        .selectFrom('chips')
        .select(CHIP_COLUMNS)
        .where('companyId', '=', scope.companyId)
        .where(matchAnyOf('uid', uids))
        .where(matchAnyOf('employeeId', employeeIds))
        .where(matchUpdatedAfter(updatedAfter))
        .execute(),
    save: chips => upsertRows(scope, 'chips', chips, 'uid'),
  };
}
