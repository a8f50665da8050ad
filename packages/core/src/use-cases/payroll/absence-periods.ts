import { sortBy, sumBy, uniq } from 'es-toolkit';
import type { Absence } from '../../model/absence';
import type { TimesheetDay } from '../../model/month';
import type { TypeSnapshot } from '../../repositories/payroll-repositories';
import { listAbsencesOnDate } from '../../timesheet/day-totals';
import { addDays, toHours, toMinutes } from '../../timesheet/local-time';
import type { AbsencePeriod } from './business-system';

export interface MappedType extends TypeSnapshot {
  flexiCode: string;
}

export function sumAbsenceMinutes(day: TimesheetDay, types: MappedType[]): number {
  const hoursByCode = new Map(Object.entries(day.absenceH));
  return toMinutes(sumBy(types, type => hoursByCode.get(type.code) ?? 0));
}

/** Appends each period that starts with a whole day to the one that ends on the day before. */
export function mergeAbsencePeriods(periods: AbsencePeriod[]): AbsencePeriod[] {
  const mergedPeriods: AbsencePeriod[] = [];
  for (const period of sortBy(periods, ['code', 'startDate'])) {
    const previous = mergedPeriods.at(-1);
    const isContinuation =
      previous?.code === period.code &&
      period.firstDayH === null &&
      addDays(previous.endDate, 1) === period.startDate;
    if (isContinuation) {
      previous.endDate = period.endDate;
    } else {
      mergedPeriods.push({ ...period });
    }
  }
  return sortBy(mergedPeriods, ['startDate']);
}

/** A day without a fund has no absence hours, but sick pay counts calendar days. */
function isAbsentOnDayOff(day: TimesheetDay, types: MappedType[], absences: Absence[]): boolean {
  return (
    day.fundH === 0 &&
    day.workedH === 0 &&
    listAbsencesOnDate(absences, day.date).some(
      absence => !absence.isHalfDay && types.some(type => type.id === absence.interruptionTypeId),
    )
  );
}

export function listAbsencePeriods(
  days: TimesheetDay[],
  mappedTypes: MappedType[],
  absences: Absence[],
): AbsencePeriod[] {
  const dayPeriods: AbsencePeriod[] = [];
  for (const code of uniq(mappedTypes.map(type => type.flexiCode))) {
    const types = mappedTypes.filter(type => type.flexiCode === code);
    for (const day of days) {
      const hours = toHours(sumAbsenceMinutes(day, types));
      if (hours > 0 || isAbsentOnDayOff(day, types, absences)) {
        const firstDayH = hours === day.fundH ? null : hours;
        dayPeriods.push({ code, startDate: day.date, endDate: day.date, firstDayH });
      }
    }
  }
  return mergeAbsencePeriods(dayPeriods);
}
