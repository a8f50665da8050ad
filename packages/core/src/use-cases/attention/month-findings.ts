import { pick } from 'es-toolkit';
import type { AttentionItem, AttentionKind } from '../../api/attention';
import { isLateUpload } from '../../model/attention-review';
import type { AttendanceRecord } from '../../model/record';
import type { MonthInput } from '../../timesheet/counted-days';
import { getLocalDate, getMonthOfDate } from '../../timesheet/local-time';
import { calculateMonthSheet } from '../../timesheet/month-sheet';
import { createPairingRules, pairRecords, type Period } from '../../timesheet/pairing';
import { listDayFindings } from './findings';

export type Finding = Pick<AttentionItem, 'employeeId' | 'date' | 'kind' | 'record'>;

/** Without overnight shifts an unconfirmed record counts on its own date, so pairing is skipped. */
function listOvernightPeriods({ calendar, employee, records, nowMs }: MonthInput): Period[] {
  const { terms } = employee;
  if (!terms.some(term => term.hasOvernightShifts)) {
    return [];
  }
  const { timezone, paddedDays } = calendar;
  return pairRecords(records, createPairingRules({ timezone, terms, nowMs }, paddedDays)).periods;
}

function listRecordFindings(
  record: AttendanceRecord,
  periods: Period[],
  timezone: string,
): Finding[] {
  const recordMs = Date.parse(record.at);
  const period = periods.find(({ records }) => records.some(({ atMs }) => atMs === recordMs));
  const kinds = new Set<AttentionKind>(record.flags);
  if (isLateUpload(record)) {
    kinds.add('lateUpload');
  }
  return [...kinds].map(kind => ({
    employeeId: record.employeeId,
    date: period?.date ?? getLocalDate(recordMs, timezone),
    kind,
    record: pick(record, ['id', 'at', 'receivedAt']),
  }));
}

/** Returns the findings about the days and the `suspiciousRecords` of one employee's open month. */
export function listMonthFindings(
  input: MonthInput,
  suspiciousRecords: AttendanceRecord[],
  today: string,
): Finding[] {
  const { month, timezone } = input.calendar;
  const periods = listOvernightPeriods(input);
  // A running shift is not counted yet, so the day on which it started only appears empty.
  const currentDate = periods.find(period => period.state === 'running')?.date ?? today;
  const dayFindings = listDayFindings(calculateMonthSheet(input), currentDate);
  const recordFindings = suspiciousRecords
    .flatMap(record => listRecordFindings(record, periods, timezone))
    .filter(finding => getMonthOfDate(finding.date) === month);
  return [...dayFindings.map(finding => ({ ...finding, record: null })), ...recordFindings];
}
