import { pick, sortBy } from 'es-toolkit';
import type { AbsentColleague } from '../../api/approvals';
import type { ApprovalRequest } from '../../model/approval-request';
import type { Employee } from '../../model/employee';
import { hasCommonDate } from '../../timesheet/date-range';
import { getMonthCentreId } from '../../timesheet/employment';
import { getMonthOfDate } from '../../timesheet/local-time';
import type { CompanyContext } from '../context';
import { loadEmployeeLookup } from '../employees/employee-lookups';

type PlannedAbsence = Omit<AbsentColleague, 'name'> & { employee: Employee };

/** Returns the absences that `openRequests` ask for and the stored ones of the same time span. */
export async function loadPlannedAbsences(
  context: CompanyContext,
  openRequests: ApprovalRequest[],
): Promise<PlannedAbsence[]> {
  const requests = openRequests.filter(request => request.kind === 'absence');
  const dates = requests.flatMap(request => [request.startDate, request.endDate]).sort();
  const [startDate, endDate] = [dates.at(0), dates.at(-1)];
  if (startDate === undefined || endDate === undefined) {
    return [];
  }
  const absences = await context.repositories.absences.list({ range: { startDate, endDate } });
  const spans = [
    ...absences.filter(({ deleted }) => !deleted).map(span => ({ ...span, isApproved: true })),
    ...requests.map(span => ({ ...span, isApproved: false })),
  ];
  const getEmployee = await loadEmployeeLookup(context, spans);
  return sortBy(spans, ['startDate']).map(span => ({
    ...pick(span, ['startDate', 'endDate', 'isApproved']),
    employee: getEmployee(span.employeeId),
  }));
}

/** Returns the other employees of `centreIds` who are away on a day that `request` asks for. */
export function listAbsentColleagues(
  request: ApprovalRequest,
  centreIds: string[],
  plannedAbsences: PlannedAbsence[],
): AbsentColleague[] {
  if (request.kind !== 'absence') {
    return [];
  }
  const month = getMonthOfDate(request.startDate);
  return plannedAbsences
    .filter(absence => hasCommonDate(absence, request))
    .filter(({ employee }) => employee.id !== request.employeeId)
    .filter(({ employee }) => centreIds.includes(getMonthCentreId(employee, month)))
    .map(({ employee, ...span }) => ({ name: employee.name, ...span }));
}
