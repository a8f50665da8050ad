import { DomainError } from '@tapsheet/core/errors';
import type { CompanyContext } from '@tapsheet/core/use-cases/context';
import { loadAbsenceSpans } from '@tapsheet/core/use-cases/reports/absence-spans';
import type { BatchMapper, MonthReport } from '@tapsheet/core/use-cases/reports/month-report';
import { countBy } from 'es-toolkit';
import { buildAttendanceElements } from './attendance-elements';

const PERSONAL_NO_LENGTH = 5;
const MAX_NAMED_EMPLOYEES = 10;

interface PayrollEmployee {
  name: string;
  personalNo: string;
  attendanceElements: object;
}

export function createPayrollMapper(context: CompanyContext): BatchMapper<PayrollEmployee> {
  return async (entries, scope) => {
    const employeeIds = entries.map(entry => entry.employee.id);
    const spansByEmployeeId = await loadAbsenceSpans(context, employeeIds, scope.calendar);
    return entries.map(entry => {
      const { id, name, personalNo } = entry.employee;
      const spans = spansByEmployeeId[id] ?? [];
      return { name, personalNo, attendanceElements: buildAttendanceElements(entry, scope, spans) };
    });
  };
}

function padPersonalNo({ personalNo }: PayrollEmployee): string {
  return /^\d+$/.test(personalNo) ? personalNo.padStart(PERSONAL_NO_LENGTH, '0') : personalNo;
}

function assertPersonalNos(employees: PayrollEmployee[]): void {
  const useCounts = countBy(employees, padPersonalNo);
  const names = employees
    .filter(employee => {
      const personalNo = padPersonalNo(employee);
      return [...personalNo].length !== PERSONAL_NO_LENGTH || useCounts[personalNo] !== 1;
    })
    .map(({ name, personalNo }) => `${name} (${personalNo})`);
  if (names.length === 0) {
    return;
  }
  const omittedCount = names.length - MAX_NAMED_EMPLOYEES;
  const employeeNames =
    names.slice(0, MAX_NAMED_EMPLOYEES).join(', ') +
    (omittedCount > 0 ? `, … (+${omittedCount})` : '');
  throw new DomainError(
    'invalidPersonalNo',
    `Money S3 needs a unique personalNo of ${PERSONAL_NO_LENGTH} characters: ${employeeNames}`,
    { employeeNames },
  );
}

/** Throws `invalidPersonalNo`. */
export function buildMoneyS3Document({ scope, items }: MonthReport<PayrollEmployee>): object {
  assertPersonalNos(items);
  const [year, month] = scope.calendar.month.split('-');
  const employeeElements = items.map(employee => ({
    OsobniCislo: padPersonalNo(employee),
    ...employee.attendanceElements,
  }));
  return {
    MoneyData: {
      Obdobi: { Mesic: month, Rok: year },
      SeznamZamestnancu: { Zamestnanec: employeeElements },
    },
  };
}
