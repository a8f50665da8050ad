import { upperFirst } from 'es-toolkit';
import moment from 'moment';
import 'moment/locale/cs';
import { getLocalDate, getLocalTime, getMonthOfDate, toMinutes } from './timesheet/local-time';

export type Language = 'cs' | 'en';

const MINUS_SIGN = '−';

const PATTERNS_BY_LANGUAGE = {
  cs: {
    numberLocale: 'cs-CZ',
    day: 'D.',
    dayMonth: 'D. MMMM',
    date: 'D. M. YYYY',
    dateTime: 'D. M. YYYY',
  },
  en: {
    numberLocale: 'en-GB',
    day: 'D',
    dayMonth: 'D MMMM',
    date: 'D MMM YYYY',
    dateTime: 'D MMM YYYY,',
  },
};

/** An ISO string or epoch milliseconds. It is shown in the company timezone. */
type Instant = string | number;

export interface Formatters {
  /** `8:15` */
  formatDuration(hours: number): string;
  /** `+1:30`, `0:00` or `−0:12` */
  formatBalance(hours: number): string;
  /** Whole CZK, or exact with `decimalCount` 2. */
  formatMoney(amount: number, decimalCount?: 0 | 2): string;
  /** Without grouping, so that it suits a text field: `187,5`. */
  formatDecimal(value: number): string;
  /** `07:58` */
  formatTime(instant: Instant): string;
  /** `8 Jan 2027, 07:58` */
  formatDateTime(instant: Instant): string;
  /** `5 minutes ago` */
  formatAge(instant: Instant, nowMs: number): string;
  /** `8 Jan 2027` */
  formatDate(date: string): string;
  /** `8 January` */
  formatDayMonth(date: string): string;
  /** `Friday 8 January` */
  formatWeekdayDate(date: string): string;
  /** `Fri`, for ISO weekday 5. */
  formatWeekday(isoWeekday: number): string;
  /** `2–3 January` */
  formatDateRange(startDate: string, endDate: string): string;
  /** `January 2027` */
  formatMonth(month: string): string;
  /** `January` */
  formatMonthName(month: string): string;
}

export function createFormatters(language: Language, timezone: string): Formatters {
  const patterns = PATTERNS_BY_LANGUAGE[language];
  const numberFormats = {
    0: new Intl.NumberFormat(patterns.numberLocale),
    2: new Intl.NumberFormat(patterns.numberLocale, { minimumFractionDigits: 2 }),
  };

  function applyPattern(date: string, pattern: string): string {
    return moment.utc(date).locale(language).format(pattern);
  }

  function formatDuration(hours: number): string {
    const minutes = toMinutes(Math.abs(hours));
    const sign = hours < 0 && minutes > 0 ? MINUS_SIGN : '';
    const hourText = numberFormats[0].format(Math.floor(minutes / 60));
    return `${sign}${hourText}:${String(minutes % 60).padStart(2, '0')}`;
  }

  function formatMoney(amount: number, decimalCount: 0 | 2 = 0): string {
    // Rounded here, because Android's number format rounds half to even.
    const text = numberFormats[decimalCount].format(
      decimalCount === 0 ? Math.round(amount) : amount,
    );
    return language === 'cs' ? `${text}\u00A0Kč` : `CZK\u00A0${text}`;
  }

  function formatTime(instant: Instant): string {
    return getLocalTime(new Date(instant).getTime(), timezone);
  }

  function formatDateTime(instant: Instant): string {
    const date = getLocalDate(new Date(instant).getTime(), timezone);
    return `${applyPattern(date, patterns.dateTime)} ${formatTime(instant)}`;
  }

  function formatDateRange(startDate: string, endDate: string): string {
    const endText = applyPattern(endDate, patterns.dayMonth);
    if (startDate === endDate) {
      return endText;
    }
    return getMonthOfDate(startDate) === getMonthOfDate(endDate)
      ? `${applyPattern(startDate, patterns.day)}–${endText}`
      : `${applyPattern(startDate, patterns.dayMonth)} – ${endText}`;
  }

  return {
    formatDuration,
    formatBalance: hours => (toMinutes(hours) > 0 ? '+' : '') + formatDuration(hours),
    formatMoney,
    formatDecimal: value => (language === 'cs' ? String(value).replace('.', ',') : String(value)),
    formatTime,
    formatDateTime,
    formatAge: (instant, nowMs) =>
      moment.min(moment(instant), moment(nowMs)).locale(language).from(nowMs),
    formatDate: date => applyPattern(date, patterns.date),
    formatDayMonth: date => applyPattern(date, patterns.dayMonth),
    formatWeekdayDate: date => upperFirst(applyPattern(date, `dddd ${patterns.dayMonth}`)),
    formatWeekday: isoWeekday =>
      moment.utc(0).isoWeekday(isoWeekday).locale(language).format('ddd'),
    formatDateRange,
    formatMonth: month => upperFirst(applyPattern(month, 'MMMM YYYY')),
    formatMonthName: month => upperFirst(applyPattern(month, 'MMMM')),
  };
}
