import { DomainError } from '@tapsheet/core/errors';
import { joinNames } from '@tapsheet/core/text';
import type {
  MonthReport,
  ReportEntry,
  ReportScope,
} from '@tapsheet/core/use-cases/reports/month-report';
import { countBy } from 'es-toolkit';
import XmlBuilder from 'fast-xml-builder';
import { buildAttendanceElements } from './attendance-elements';

const PERSONAL_NO_LENGTH = 5;

interface PayrollEmployee {
  name: string;
  personalNo: string;
  attendanceElements: object;
}

export function toPayrollEmployees(entries: ReportEntry[], scope: ReportScope): PayrollEmployee[] {
  return entries.map(entry => ({
    name: entry.employee.name,
    personalNo: entry.employee.personalNo,
    attendanceElements: buildAttendanceElements(entry, scope),
  }));
}

function padPersonalNo({ personalNo }: PayrollEmployee): string {
  return /^\d+$/.test(personalNo) ? personalNo.padStart(PERSONAL_NO_LENGTH, '0') : personalNo;
}

function validatePersonalNos(employees: PayrollEmployee[]): void {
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
  const employeeNames = joinNames(names);
  throw new DomainError(
    'invalidPersonalNo',
    `Money S3 needs a unique personalNo of ${PERSONAL_NO_LENGTH} characters: ${employeeNames}`,
    { employeeNames },
  );
}

/** Throws `invalidPersonalNo`. */
export function buildMoneyS3Document({ scope, items }: MonthReport<PayrollEmployee>): string {
  validatePersonalNos(items);
  const [year, month] = scope.calendar.month.split('-');
  const employeeElements = items.map(employee => ({
    OsobniCislo: padPersonalNo(employee),
    ...employee.attendanceElements,
  }));
  const rootElement = new XmlBuilder({ format: true }).build({
    MoneyData: {
      Obdobi: { Mesic: month, Rok: year },
      SeznamZamestnancu: { Zamestnanec: employeeElements },
    },
  });
  return `<?xml version="1.0" encoding="UTF-8"?>\n${rootElement}`;
}
