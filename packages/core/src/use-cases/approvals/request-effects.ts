import { compact, groupBy, isEqual, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { CorrectionChange, RequestedChange, RequestEffect } from '../../api/approvals';
import type { Employee } from '../../model/employee';
import type { TimesheetDay } from '../../model/month';
import type { AttendanceRecord } from '../../model/record';
import type { MonthInput } from '../../timesheet/counted-days';
import { DAY_MS, getLocalMonth, toHours, toMinutes } from '../../timesheet/local-time';
import { calculateMonthSheet } from '../../timesheet/month-sheet';
import { toTimesheetRecords } from '../../timesheet/timesheet-record';
import { listAbsenceMonths } from '../absences/absence-changes';
import type { CompanyContext } from '../context';
import { loadMonthInputs } from '../months/month-sheets';

export interface Proposal {
  change: RequestedChange;
  employee: Employee;
  /** The record that a correction changes; otherwise null. */
  currentRecord: AttendanceRecord | null;
}

function listEffectMonths({ change, currentRecord }: Proposal, timezone: string): string[] {
  if (change.kind === 'absence') {
    return listAbsenceMonths(change);
  }
  // A record can close a shift of the day before, which may lie in the month before.
  const instantsMs = compact([change, currentRecord])
    .map(({ at }) => Date.parse(at))
    .flatMap(atMs => [atMs - DAY_MS, atMs]);
  return uniq(instantsMs.map(atMs => getLocalMonth(atMs, timezone)));
}

function applyCorrection(
  input: MonthInput,
  change: CorrectionChange,
  currentRecord: AttendanceRecord | null,
): MonthInput {
  const [replacedRecord] = toTimesheetRecords(compact([currentRecord]));
  const replacedIndex = input.records.findIndex(record => isEqual(record, replacedRecord));
  const otherRecords = input.records.filter((_, index) => index !== replacedIndex);
  const requestedRecords = toTimesheetRecords([
    { ...change, jobId: currentRecord?.jobId ?? null, isConfirmed: true },
  ]);
  return { ...input, records: [...otherRecords, ...requestedRecords] };
}

function applyProposal(input: MonthInput, { change, currentRecord }: Proposal): MonthInput {
  return change.kind === 'absence'
    ? { ...input, absences: [...input.absences, { ...change, deleted: false }] }
    : applyCorrection(input, change, currentRecord);
}

function sumHours(hours: number[]): number {
  return toHours(sumBy(hours, toMinutes));
}

function sumFigures(days: TimesheetDay[]): RequestEffect['before'] {
  return {
    workedH: sumHours(days.map(day => day.workedH)),
    absenceH: sumHours(days.flatMap(day => Object.values(day.absenceH))),
    balanceH: sumHours(days.map(day => day.balanceH)),
  };
}

/** Loads each month once for all `proposals`. Pass the result to `calculateEffect`. */
export async function loadEffectInputs(
  context: CompanyContext,
  proposals: Proposal[],
): Promise<MonthInput[]> {
  const employeeMonths = proposals.flatMap(proposal =>
    listEffectMonths(proposal, context.company.timezone).map(month => ({ ...proposal, month })),
  );
  const inputs: MonthInput[] = [];
  for (const [month, group] of Object.entries(groupBy(employeeMonths, entry => entry.month))) {
    const employees = uniqBy(
      group.map(entry => entry.employee),
      employee => employee.id,
    );
    inputs.push(...(await loadMonthInputs(context, employees, month)));
  }
  return inputs;
}

/** Counts the employee's months without and with the change, and compares their days. */
export function calculateEffect(proposal: Proposal, allInputs: MonthInput[]): RequestEffect {
  const inputs = allInputs.filter(input => input.employee.id === proposal.employee.id);
  const daysBefore = inputs.flatMap(input => calculateMonthSheet(input).days);
  const daysAfter = inputs.flatMap(
    input => calculateMonthSheet(applyProposal(input, proposal)).days,
  );
  const isChanged = (_: TimesheetDay, index: number): boolean =>
    !isEqual(daysBefore[index], daysAfter[index]);
  const changedDays = daysAfter.filter(isChanged);
  return {
    dayCount: changedDays.length,
    before: sumFigures(daysBefore.filter(isChanged)),
    after: sumFigures(changedDays),
    flags: uniq(changedDays.flatMap(day => day.flags)),
  };
}
