import { randomUUID } from 'node:crypto';
import { keyBy, once } from 'es-toolkit';
import { createInMemoryDatabase } from '../repositories/in-memory/database';
import { toEpochMs } from '../timesheet/local-time';
import { createCompany } from '../use-cases/company/create-company';
import { loadMonthSheets } from '../use-cases/months/month-sheets';
import { saveClosedSheets } from '../use-cases/payroll/closed-sheets';
import {
  buildAbsence,
  buildCentre,
  buildChip,
  buildDevice,
  buildEmployee,
  buildJob,
  buildRecord,
  buildUser,
} from './entity-builders';
import { createTestHost } from './test-host';

export const TEST_PASSWORD = 'correct-password';

/**
 * Creates a company that has only its administrator and the default interruption types. The `add`
 * functions write straight to the repositories and return the entity.
 */
export async function createTestCompany({
  now = undefined,
  host = createTestHost(now),
  database = createInMemoryDatabase(),
  settings = {},
} = {}) {
  const profile = await createCompany(database, host, {
    name: 'Strojírny Vltava',
    timezone: 'Europe/Prague',
    erpCompanyCode: 'vltava',
    adminEmail: `${randomUUID()}@example.com`,
    adminPassword: TEST_PASSWORD,
  });
  const company = { ...profile.company, ...settings };
  const repositories = database.getRepositories(company.id);
  await repositories.company.save(company);

  async function storeEntity(storeBatch, entity) {
    await storeBatch([entity]);
    return entity;
  }
  const getContext = caller => ({ ...host, company, repositories, caller });
  const adminContext = getContext({ kind: 'user', user: profile.user });
  const addCentre = (overrides = {}) =>
    storeEntity(repositories.centres.save, buildCentre(overrides));
  const addRecord = overrides => storeEntity(repositories.records.insert, buildRecord(overrides));
  const getDefaultCentre = once(addCentre);

  return {
    host,
    database,
    repositories,
    clock: host.clock,
    settings: company,
    admin: profile.user,
    /** The default interruption types by code, such as `types.DOCTOR`. */
    types: keyBy(await repositories.interruptionTypes.list(), type => type.code),
    adminContext,
    getUserContext: user => getContext({ kind: 'user', user }),
    getTerminalContext: device => getContext({ kind: 'terminal', device }),
    addCentre,
    addRecord,
    addJob: (overrides = {}) => storeEntity(repositories.jobs.save, buildJob(overrides)),
    addChip: overrides => storeEntity(repositories.chips.save, buildChip(overrides)),
    addDevice: (overrides = {}) => storeEntity(repositories.devices.save, buildDevice(overrides)),
    addAbsence: overrides => storeEntity(repositories.absences.save, buildAbsence(overrides)),
    addEmployee: async (overrides = {}) => {
      const centreId = overrides.centreId ?? (await getDefaultCentre()).id;
      return storeEntity(repositories.employees.save, buildEmployee({ ...overrides, centreId }));
    },
    addUser: async overrides => {
      const user = buildUser({ companyId: company.id, ...overrides });
      await repositories.users.insert(user, await host.passwordHasher.hashPassword(TEST_PASSWORD));
      return user;
    },
    /** Returns the record of the open rejection. */
    addRejectedRecord: async (errorCode, overrides) => {
      const record = buildRecord(overrides);
      await repositories.rejectedRecords.save([
        { id: record.id, record, errorCode, state: 'open' },
      ]);
      return record;
    },

    /** Stores the employee's month in `state` without a month event. */
    addClosedMonth: async (employee, month, state = 'closed') => {
      await saveClosedSheets(
        adminContext,
        await loadMonthSheets(adminContext, [employee], month),
        state,
      );
    },

    /** Adds an arrival and a departure at local `HH:mm` times. */
    addShift: async (employeeId, date, arrivalTime, departureTime) => [
      await addRecord({
        employeeId,
        type: 'arrival',
        at: toEpochMs(date, arrivalTime, company.timezone),
      }),
      await addRecord({
        employeeId,
        type: 'departure',
        at: toEpochMs(date, departureTime, company.timezone),
      }),
    ],
  };
}
