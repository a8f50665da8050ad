import { setupStepSchema, type CompanyOverview, type SetupStep } from '../../api/company';
import type { Employee } from '../../model/employee';
import type { MonthState } from '../../model/month';
import { requireAdmin } from '../access';
import { getToday, type CompanyContext, type UseCaseContext } from '../context';
import { isActiveTerminal, isOfflineTerminal } from '../devices/devices';
import { loadOpenEmployees } from '../months/month-members';
import { listPresence } from '../presence/presence-board';
import { getPayrollMonth } from './payroll-month';

const STATES_BY_PRIORITY: MonthState[] = ['exportFailed', 'open', 'closed', 'exported'];

function countActive(rows: { active: boolean }[]): number {
  return rows.filter(row => row.active).length;
}

async function loadPayrollStatus(
  context: CompanyContext,
  employees: Employee[],
): Promise<CompanyOverview['payroll']> {
  const month = getPayrollMonth(getToday(context), context.company.trackingStartDate);
  const summaries = await context.repositories.closedMonths.listSummaries({ months: [month] });
  const openEmployees = await loadOpenEmployees(context, employees, month, summaries);
  const states = [...summaries.map(summary => summary.state), ...openEmployees.map(() => 'open')];
  return { month, state: STATES_BY_PRIORITY.find(state => states.includes(state)) ?? 'open' };
}

export async function getCompanyOverview(context: UseCaseContext): Promise<CompanyOverview> {
  requireAdmin(context.caller);
  const { company, repositories, clock } = context;
  const employees = await repositories.employees.list();
  const chips = await repositories.chips.list();
  const centres = await repositories.centres.list();
  const devices = await repositories.devices.list();
  const { items: presenceItems } = await listPresence(context);

  const currentEmployees = employees.filter(employee => employee.archivedAt === null);
  const chipHolderIds = new Set(chips.filter(chip => chip.active).map(chip => chip.employeeId));
  // Archived, inactive and revoked rows count, so that a finished checklist does not return.
  const isDoneByStep: Record<SetupStep, boolean> = {
    startDate: company.trackingStartDate !== null,
    automaticBreak: company.defaultHasAutomaticBreak !== null,
    centres: centres.some(centre => !centre.deleted),
    employees: employees.length > 0,
    chips: chips.length > 0,
    terminal: devices.some(device => device.mode === 'terminal'),
  };

  return {
    presence: {
      inCount: presenceItems.filter(item => item.state === 'in').length,
      totalCount: presenceItems.length,
    },
    payroll: await loadPayrollStatus(context, employees),
    employeeCount: currentEmployees.length,
    chipCount: countActive(chips),
    employeeWithoutChipCount: currentEmployees.filter(({ id }) => !chipHolderIds.has(id)).length,
    centreCount: countActive(centres),
    userCount: countActive(await repositories.users.list()),
    interruptionTypeCount: countActive(await repositories.interruptionTypes.list()),
    jobCount: countActive(await repositories.jobs.list()),
    deviceCount: devices.filter(device => !device.revoked).length,
    terminalCount: devices.filter(isActiveTerminal).length,
    offlineTerminalCount: devices.filter(device => isOfflineTerminal(device, clock.getNowMs()))
      .length,
    remainingSetupSteps: company.isChecklistHidden
      ? []
      : setupStepSchema.options.filter(step => !isDoneByStep[step]),
  };
}
