import type { Formatters } from '@tapsheet/core/formatters';
import { BREAK_CODE, type InterruptionType } from '@tapsheet/core/model/catalog';
import { omit, sum } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { describeInterruptionType } from '../../components/attendance/record-appearance';
import type { Stat } from '../../components/layout/StatRow';

// `absenceH` also holds breaks, which screens do not present as an absence.

export function sumAbsenceHours(absenceH: Record<string, number>): number {
  return sum(Object.values(omit(absenceH, [BREAK_CODE])));
}

/** Describes each type of `absenceH`, longest first. */
export function listAbsenceStats(
  t: TFunction,
  formatDuration: Formatters['formatDuration'],
  absenceH: Record<string, number>,
  types: readonly InterruptionType[],
): Stat[] {
  return Object.entries(omit(absenceH, [BREAK_CODE]))
    .sort(([, hoursA], [, hoursB]) => hoursB - hoursA)
    .map(([code, hours]) => {
      // A deleted type frees its code for a new one.
      const candidates = types.filter(type => type.code === code);
      const type = candidates.find(candidate => !candidate.deleted) ?? candidates[0];
      const { label, tone } = describeInterruptionType(t, type);
      return { label, tone, value: formatDuration(hours) };
    });
}
