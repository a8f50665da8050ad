import { getTermOnDate, isEmployedOnDate } from '@tapsheet/core/model/employee';
import type { TimesheetDay } from '@tapsheet/core/model/month';
import { getScheduledMinutes } from '@tapsheet/core/timesheet/employment';
import { HOUR_MINUTES } from '@tapsheet/core/timesheet/local-time';
import { coversDay, type AbsenceSpan } from '@tapsheet/core/use-cases/reports/absence-spans';
import type { ReportEntry, ReportScope } from '@tapsheet/core/use-cases/reports/month-report';
import { round, sortBy, sumBy } from 'es-toolkit';

// Keys are the element names of Money S3's attendance schema. An undefined element is not written.

interface DateElement {
  Datum: string;
  OdpracHodin?: number;
}

interface AbsenceElement {
  Zacatek: DateElement;
  Konec?: DateElement;
  KalDnu?: number;
  PracDnu?: number;
  PracHodin: number;
  SvatkyDnu?: number;
  SvatkyHodin?: number;
}

interface PayrollDay extends TimesheetDay {
  /** The fund that the day would have if it were not a holiday. */
  holidayFundH: number;
  isEmployed: boolean;
}

function roundAmount(amount: number): number {
  return round(amount, 2);
}

function omitZero(amount = 0): number | undefined {
  return roundAmount(amount) || undefined;
}

function getAbsenceH({ absenceH }: TimesheetDay, code: string): number {
  return (Object.hasOwn(absenceH, code) && absenceH[code]) || 0;
}

function toPayrollDays({ employee, days }: ReportEntry, { calendar }: ReportScope): PayrollDay[] {
  return days.map((day, index) => {
    const holiday = day.isHoliday ? calendar.days[index] : undefined;
    const term = getTermOnDate(employee.terms, day.date);
    return {
      ...day,
      holidayFundH: holiday ? getScheduledMinutes(employee, term, holiday) / HOUR_MINUTES : 0,
      isEmployed: isEmployedOnDate(employee, day.date),
    };
  });
}

function buildSpanElement(span: AbsenceSpan, code: string, days: PayrollDay[]): AbsenceElement {
  const spanDays = days.filter(day => day.isEmployed && coversDay(span, day));
  const firstDay = days.find(day => day.date === span.startDate);
  const lastDay = days.find(day => day.date === span.endDate);
  const getFundShare = (day: PayrollDay): number =>
    day.fundH > 0 ? Math.min(1, getAbsenceH(day, code) / day.fundH) : 0;
  return {
    Zacatek: { Datum: span.startDate, OdpracHodin: omitZero(firstDay?.workedH) },
    // An absence that continues after the month has no end.
    Konec: lastDay && {
      Datum: span.endDate,
      OdpracHodin: lastDay === firstDay ? undefined : omitZero(lastDay.workedH),
    },
    KalDnu: spanDays.length,
    PracDnu: roundAmount(sumBy(spanDays, getFundShare)),
    PracHodin: roundAmount(sumBy(spanDays, day => getAbsenceH(day, code))),
    SvatkyDnu: omitZero(spanDays.filter(day => day.holidayFundH > 0).length),
    SvatkyHodin: omitZero(sumBy(spanDays, day => day.holidayFundH)),
  };
}

/** Lists a type's entered absences, and each other day on which the type was punched. */
function listAbsenceElements(
  code: string,
  spans: AbsenceSpan[],
  days: PayrollDay[],
): AbsenceElement[] {
  const punchedDays = days.filter(
    day => getAbsenceH(day, code) > 0 && !spans.some(span => coversDay(span, day)),
  );
  return [
    ...spans.map(span => buildSpanElement(span, code, days)),
    ...punchedDays.map(day => ({
      Zacatek: { Datum: day.date, OdpracHodin: omitZero(day.workedH) },
      Konec: { Datum: day.date },
      PracHodin: roundAmount(getAbsenceH(day, code)),
    })),
  ];
}

function buildAbsenceList(
  { interruptionTypes }: ReportScope,
  spans: AbsenceSpan[],
  days: PayrollDay[],
): object | undefined {
  const elements = interruptionTypes
    .filter(type => type.moneyS3Type !== null && !type.countsAsWork && !type.deleted)
    .flatMap(({ id, code, moneyS3Type }) => {
      const typeSpans = spans.filter(span => span.interruptionTypeId === id);
      return listAbsenceElements(code, typeSpans, days).map(element => ({
        Typ: moneyS3Type,
        ...element,
      }));
    });
  const sortedElements = sortBy(elements, [element => element.Zacatek.Datum, 'Typ']);
  return elements.length > 0 ? { Nepritomnost: sortedElements } : undefined;
}

function buildWorkElement(workedDays: PayrollDay[]): object {
  return {
    OdpracDnu: workedDays.length,
    OdpracHodin: roundAmount(sumBy(workedDays, day => day.workedH)),
  };
}

/** Builds the children of one `Zamestnanec`, apart from the personal number. */
export function buildAttendanceElements(entry: ReportEntry, scope: ReportScope): object {
  const { fundH, publicHolidayH, weekendH, nightH } = entry.summary;
  const days = toPayrollDays(entry, scope);
  const workedDays = days.filter(day => day.workedH > 0);
  const workedHolidays = workedDays.filter(day => day.holidayFundH > 0);
  const premiums = {
    SvatkyHodin: omitZero(publicHolidayH),
    SobotaNedeleHodin: omitZero(weekendH),
    NocHodin: omitZero(nightH),
  };
  return {
    SeznamNepritomnosti: buildAbsenceList(scope, entry.absenceSpans, days),
    PracovniFond: {
      FondDnu: days.filter(day => day.fundH > 0).length,
      FondHodin: roundAmount(fundH),
    },
    Odpracovano: buildWorkElement(workedDays.filter(day => day.holidayFundH === 0)),
    Svatky: workedHolidays.length > 0 ? buildWorkElement(workedHolidays) : undefined,
    MzdovePriplatky: publicHolidayH + weekendH + nightH > 0 ? premiums : undefined,
  };
}
