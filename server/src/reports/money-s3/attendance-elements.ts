import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { isEmployedOnDate } from '@tapsheet/core/model/employee';
import type { TimesheetDay } from '@tapsheet/core/model/month';
import { includesDate, type DateRange } from '@tapsheet/core/timesheet/date-range';
import type { AbsenceSpan } from '@tapsheet/core/use-cases/reports/absence-spans';
import type { ReportEntry, ReportScope } from '@tapsheet/core/use-cases/reports/month-report';
import { partition, pick, round, sortBy, sumBy, uniqBy } from 'es-toolkit';

// Keys are the element names of Money S3's attendance schema. An undefined element is not written.

const OTHER_PAID_LEAVE_TYPE = 1;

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

function toPayrollDays({ employee, days }: ReportEntry): PayrollDay[] {
  return days.map(day => ({
    ...day,
    // The stored funds of a closed month outlast a later change of the employment's dates.
    isEmployed: day.fundH + day.holidayFundH > 0 || isEmployedOnDate(employee, day.date),
  }));
}

function buildSpanElement(span: DateRange, code: string, days: PayrollDay[]): AbsenceElement {
  const coveredDays = days.filter(day => includesDate(span, day.date));
  const spanDays = coveredDays.filter(day => day.isEmployed);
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
    PracHodin: roundAmount(sumBy(coveredDays, day => getAbsenceH(day, code))),
    SvatkyDnu: omitZero(spanDays.filter(day => day.holidayFundH > 0).length),
    SvatkyHodin: omitZero(sumBy(spanDays, day => day.holidayFundH)),
  };
}

/** The days decide, because `countsAsWork` may have changed since the month was closed. */
function isCountedAsAbsence(
  span: AbsenceSpan,
  { code, countsAsWork }: InterruptionType,
  days: PayrollDay[],
): boolean {
  const spanDays = days.filter(day => includesDate(span, day.date));
  return (
    spanDays.some(day => getAbsenceH(day, code) > 0) ||
    (!countsAsWork && spanDays.every(day => day.workedH === 0))
  );
}

/** Lists a type's whole-day absences, and once each other day that has its hours. */
function listAbsenceElements(
  type: InterruptionType,
  spans: AbsenceSpan[],
  days: PayrollDay[],
): AbsenceElement[] {
  const { code } = type;
  const [halfDaySpans, wholeDaySpans] = partition(
    spans.filter(span => isCountedAsAbsence(span, type, days)),
    span => span.isHalfDay,
  );
  const partialDays = days.filter(
    day => getAbsenceH(day, code) > 0 && !wholeDaySpans.some(span => includesDate(span, day.date)),
  );

  function buildDayElement(day: PayrollDay): AbsenceElement {
    const element = buildSpanElement({ startDate: day.date, endDate: day.date }, code, days);
    return halfDaySpans.some(span => includesDate(span, day.date))
      ? element
      : pick(element, ['Zacatek', 'Konec', 'PracHodin']);
  }

  return [
    ...wholeDaySpans.map(span => buildSpanElement(span, code, days)),
    ...partialDays.map(buildDayElement),
  ];
}

/** Money S3 pays only what the file lists, so an unmapped paid type is not left out. */
function getMoneyS3Type({ moneyS3Type, paid }: InterruptionType): number | null {
  return moneyS3Type ?? (paid ? OTHER_PAID_LEAVE_TYPE : null);
}

function buildAbsenceList(
  { interruptionTypes }: ReportScope,
  spans: AbsenceSpan[],
  days: PayrollDay[],
): object | undefined {
  // An offline device can punch a deleted type, which may share its code with a current one.
  const types = uniqBy(sortBy(interruptionTypes, ['deleted']), type => type.code);
  const elements = types
    .filter(type => getMoneyS3Type(type) !== null)
    .flatMap(type => {
      const typeSpans = spans.filter(span => span.interruptionTypeId === type.id);
      return listAbsenceElements(type, typeSpans, days).map(element => ({
        Typ: getMoneyS3Type(type),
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
  const days = toPayrollDays(entry);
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
