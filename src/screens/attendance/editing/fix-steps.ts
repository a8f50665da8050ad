import type { EditStep } from '@tapsheet/core/api/day-fixes';
import type { MonthView, RecordView } from '@tapsheet/core/api/months';
import type { DayFix } from '@tapsheet/core/timesheet/day-fixes';
import { getMonthAttendance } from '@tapsheet/core/use-cases/months/month-view';

type ProposedAbsence = Extract<DayFix, { kind: 'addAbsence' | 'replaceWithAbsence' }>;

/** One choice in the fix sheet. */
export interface FixOption {
  fix: Exclude<DayFix, { kind: 'addAbsence' }>;
  /** The record that the fix confirms or deletes. */
  record: RecordView | undefined;
  /** Part of `replaceWithAbsence`, and an optional addition to `addDeparture`. */
  absence: ProposedAbsence | undefined;
}

/** The proposed values that the user can adjust. Null where an option has none. */
interface FixValues {
  at: string | null;
  absenceEndDate: string | null;
}

export function listFixOptions(view: MonthView, fixes: DayFix[]): FixOption[] {
  const { records } = getMonthAttendance(view);
  return fixes.flatMap((fix, index) => {
    if (fix.kind === 'addAbsence') {
      return [];
    }
    // `proposeDayFixes` puts an absence directly after the departure that it continues.
    const nextFix = fixes[index + 1];
    const followingAbsence = nextFix?.kind === 'addAbsence' ? nextFix : undefined;
    return {
      fix,
      record: records.find(record => 'recordId' in fix && record.id === fix.recordId),
      absence: fix.kind === 'replaceWithAbsence' ? fix : followingAbsence,
    };
  });
}

export function getProposedValues({ fix }: FixOption): FixValues {
  return {
    at: fix.kind === 'addArrival' || fix.kind === 'addDeparture' ? fix.at : null,
    absenceEndDate: fix.kind === 'replaceWithAbsence' ? fix.endDate : null,
  };
}

/** Returns no step for `enableOvernightShifts`, which changes the employee instead. */
export function buildFixSteps(
  { fix, record, absence }: FixOption,
  { at, absenceEndDate }: FixValues,
): EditStep[] {
  const steps: EditStep[] = [];
  if (at !== null) {
    steps.push({
      kind: 'addRecord',
      type: fix.kind === 'addArrival' ? 'arrival' : 'departure',
      at,
    });
  }
  if (record) {
    const deleted = fix.kind !== 'confirmDeparture';
    steps.push({ kind: 'editRecord', id: record.id, version: record.version, deleted });
  }
  if (absence && absenceEndDate !== null) {
    const { interruptionTypeId, startDate } = absence;
    steps.push({ kind: 'addAbsence', interruptionTypeId, startDate, endDate: absenceEndDate });
  }
  return steps;
}
