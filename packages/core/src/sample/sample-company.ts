import { requireFound } from '../errors';
import type { Company } from '../model/company';
import type { Device } from '../model/device';
import { toInstant } from '../model/primitives';
import type { Role, User } from '../model/user';
import type { Database } from '../repositories/database';
import { addMonths, getMonthOfDate, toEpochMs } from '../timesheet/local-time';
import { buildCompany, buildDefaultInterruptionTypes } from '../use-cases/company/create-company';
import {
  getToday,
  runInTransaction,
  type CompanyContext,
  type HostServices,
} from '../use-cases/context';
import { buildDevice } from '../use-cases/devices/devices';
import { loadMonthSheets } from '../use-cases/months/month-sheets';
import { saveClosedSheets } from '../use-cases/payroll/closed-sheets';
import { addSampleAttendance } from './sample-attendance';
import { getSampleStartDate, listWorkdays } from './sample-calendar';
import { SAMPLE_NAMES } from './sample-people';
import {
  addSampleStaff,
  getEmployeeId,
  type NewSampleStaff,
  type SampleStaff,
} from './sample-staff';

const TIMEZONE = 'Europe/Prague';

export interface SampleAccounts {
  emailByRole: Record<Role, string>;
  passwordHash: string;
}

async function addUser(
  context: CompanyContext,
  staff: NewSampleStaff,
  role: Role,
  accounts: SampleAccounts,
): Promise<User> {
  const user: User = {
    id: context.createId(),
    companyId: context.company.id,
    email: accounts.emailByRole[role],
    name: SAMPLE_NAMES[role],
    employeeId: getEmployeeId(staff, SAMPLE_NAMES[role]),
    role,
    centreIds: role === 'supervisor' ? [staff.centres.VYR.id, staff.centres.SKL.id] : [],
    canEdit: role !== 'employee',
    mustChangePassword: false,
    active: true,
  };
  await context.repositories.users.insert(user, accounts.passwordHash);
  return user;
}

async function addTerminal(context: CompanyContext): Promise<Device> {
  const terminal = buildDevice(context, {
    name: 'Hlavní brána',
    mode: 'terminal',
    // No PIN matches this value. The sample terminal never locks, so it asks for none.
    adminPinHash: 'none',
    lockLevel: 'locked',
  });
  await context.repositories.devices.save([terminal]);
  return terminal;
}

async function addExportedMonth(
  context: CompanyContext,
  staff: SampleStaff,
  month: string,
  userId: string,
): Promise<void> {
  const sheets = await loadMonthSheets(
    context,
    staff.members.map(member => member.employee),
    month,
  );
  const at = toInstant(toEpochMs(`${addMonths(month, 1)}-02`, '09:14', TIMEZONE));
  const event = { month, centreId: null, userId, at };
  await saveClosedSheets(context, sheets, 'exported');
  await context.repositories.monthEvents.insert([
    { ...event, id: context.createId(), action: 'close' },
    { ...event, id: context.createId(), action: 'export' },
  ]);
}

/** Creates a machine shop of 25 people with two past months and the current one. */
export async function createSampleCompany(
  database: Database,
  host: HostServices,
  accounts: SampleAccounts,
): Promise<Company> {
  const company = {
    ...buildCompany(host, {
      name: 'Strojírny Vltava',
      timezone: TIMEZONE,
      erpCompanyCode: 'vltava',
    }),
    trackingStartDate: getSampleStartDate(host.clock.getNowMs(), TIMEZONE),
    defaultHasAutomaticBreak: false,
  };
  const interruptionTypes = buildDefaultInterruptionTypes(host);
  const getTypeId = (code: string): string =>
    requireFound(
      interruptionTypes.find(type => type.code === code),
      'interruption type',
      code,
    ).id;

  await runInTransaction(
    { ...host, company, repositories: database.getRepositories(company.id) },
    async context => {
      await context.repositories.company.save(company);
      await context.repositories.interruptionTypes.save(interruptionTypes);
      const staff = await addSampleStaff(context);
      const admin = await addUser(context, staff, 'admin', accounts);
      const supervisor = await addUser(context, staff, 'supervisor', accounts);
      await addUser(context, staff, 'employee', accounts);
      const terminal = await addTerminal(context);
      const workdays = listWorkdays(company.trackingStartDate, getToday(context), []);
      await addSampleAttendance(
        context,
        { staff, workdays, terminalId: terminal.id, getTypeId },
        supervisor.id,
      );
      await addExportedMonth(context, staff, getMonthOfDate(company.trackingStartDate), admin.id);
    },
  );
  return company;
}
