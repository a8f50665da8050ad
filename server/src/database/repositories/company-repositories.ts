import { deviceSchema } from '@tapsheet/core/model/device';
import type {
  CalendarRepository,
  CompanyRepository,
  DeviceRepository,
} from '@tapsheet/core/repositories/company-repositories';
import { matchAnyOf, upsertRows, type CompanyScope } from '../queries';

const DEVICE_COLUMNS = deviceSchema.keyof().options;

export function createCompanyRepository({ db, companyId }: CompanyScope): CompanyRepository {
  return {
    get: () =>
      db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow(),
    lock: async () => {
      await db
        .selectFrom('companies')
        .select('id')
        .where('id', '=', companyId)
        .forNoKeyUpdate()
        .execute();
    },
    save: async company => {
      await db
        .insertInto('companies')
        .values(company)
        .onConflict(conflict => conflict.column('id').doUpdateSet(company))
        .execute();
    },
  };
}

export function createCalendarRepository(scope: CompanyScope): CalendarRepository {
  const { db, companyId } = scope;
  return {
    list: () =>
      db
        .selectFrom('calendar_overrides')
        .select(['date', 'isHoliday', 'name'])
        .where('companyId', '=', companyId)
        .orderBy('date')
        .execute(),
    save: overrides => upsertRows(scope, 'calendar_overrides', overrides, 'date'),
    remove: async date => {
      await db
        .deleteFrom('calendar_overrides')
        .where('companyId', '=', companyId)
        .where('date', '=', date)
        .execute();
    },
  };
}

export function createDeviceRepository(scope: CompanyScope): DeviceRepository {
  const { db, companyId } = scope;
  return {
    list: ({ ids } = {}) =>
      db
        .selectFrom('devices')
        .select(DEVICE_COLUMNS)
        .where('companyId', '=', companyId)
        .where(matchAnyOf('id', ids))
        .execute(),
    save: devices => upsertRows(scope, 'devices', devices),
    updateStatus: async (id, status) => {
      await db
        .updateTable('devices')
        .set(status)
        .where('companyId', '=', companyId)
        .where('id', '=', id)
        .execute();
    },
  };
}
