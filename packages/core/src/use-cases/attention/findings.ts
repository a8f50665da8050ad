import { BREAK_CODE } from '../../model/catalog';
import type { DayFlag, MonthSheet, TimesheetDay } from '../../model/month';

export type DayFindingKind = DayFlag | 'emptyWorkday' | 'shiftTooLong';

/** A condition of one employee's day that a supervisor should check. */
interface DayFinding {
  employeeId: string;
  date: string;
  kind: DayFindingKind;
}

// A flagged day also counts nothing, but its flag already names the cause.
function isEmptyWorkday({ fundH, workedH, flags, absenceH }: TimesheetDay): boolean {
  return (
    fundH > 0 &&
    workedH === 0 &&
    flags.length === 0 &&
    Object.keys(absenceH).every(code => code === BREAK_CODE)
  );
}

/** Returns the findings of `sheet` in date order. A day from `today` on is never reported empty. */
export function listDayFindings({ summary, days }: MonthSheet, today: string): DayFinding[] {
  const findings: DayFinding[] = [];
  for (const day of days) {
    const kinds: DayFindingKind[] = [...day.flags];
    if (day.date < today && isEmptyWorkday(day)) {
      kinds.push('emptyWorkday');
    }
    if (day.warnings.includes('shiftTooLong')) {
      kinds.push('shiftTooLong');
    }
    for (const kind of kinds) {
      findings.push({ employeeId: summary.employeeId, date: day.date, kind });
    }
  }
  return findings;
}

/** The `itemKey` of the finding's review. `recordId` is set for a finding about one record. */
export function getFindingKey(
  { employeeId, date, kind }: { employeeId: string; date: string; kind: string },
  recordId?: string,
): string {
  return `${employeeId}/${recordId ?? date}/${kind}`;
}

export function getFindingEmployeeId(findingKey: string): string {
  return findingKey.slice(0, findingKey.indexOf('/'));
}
