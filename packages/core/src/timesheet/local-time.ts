import { range } from 'es-toolkit';
import moment from 'moment-timezone';
import { toInstant } from '../model/primitives';
import type { DateRange } from './date-range';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const HOUR_MINUTES = 60;
const SATURDAY = 6;

/** `fromMs` is inclusive and `toMs` is exclusive. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}

/** A date in the company timezone. `endMinute` is its closing midnight in epoch minutes. */
export interface LocalDay {
  date: string;
  endMinute: number;
}

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new RangeError(`timezone must be an IANA timezone, received "${timezone}"`);
  }
  return zone;
}

/** Returns the local clock reading in the `toISOString` form. */
function formatLocalClock(epochMs: number, timezone: string): string {
  return toInstant(epochMs - getZone(timezone).utcOffset(epochMs) * MINUTE_MS);
}

export function getLocalDate(epochMs: number, timezone: string): string {
  return formatLocalClock(epochMs, timezone).slice(0, 10);
}

export function getLocalMonth(epochMs: number, timezone: string): string {
  return getMonthOfDate(getLocalDate(epochMs, timezone));
}

/** Returns `HH:mm`. */
export function getLocalTime(epochMs: number, timezone: string): string {
  return formatLocalClock(epochMs, timezone).slice(11, 16);
}

/**
 * `time` is `HH:mm` or `HH:mm:ss`. A time that a clock change skips moves forward, and one that it
 * repeats resolves to the first occurrence.
 */
export function toEpochMs(date: string, time: string, timezone: string): number {
  const localClockMs = Date.parse(`${date}T${time}Z`);
  return localClockMs + getZone(timezone).parse(localClockMs) * MINUTE_MS;
}

/** Drops the seconds: a punch counts at the minute shown. */
export function toEpochMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS);
}

/** Rounds, because hours are stored as fractions of whole minutes. */
export function toMinutes(hours: number): number {
  return Math.round(hours * HOUR_MINUTES);
}

export function toHours(minutes: number): number {
  return minutes / HOUR_MINUTES;
}

export function getLocalDay(epochMinute: number, timezone: string): LocalDay {
  const date = getLocalDate(epochMinute * MINUTE_MS, timezone);
  return { date, endMinute: toEpochMinute(toEpochMs(addDays(date, 1), '00:00', timezone)) };
}

export function addDays(date: string, dayCount: number): string {
  return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthOfDate(firstDay.toISOString());
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function getMonthDateRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Includes both bounds, and is empty when `endDate` precedes `startDate`. */
export function listDates(startDate: string, endDate: string): string[] {
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  return range(dayCount).map(index => addDays(startDate, index));
}

/** Includes both bounds, and is empty when `endMonth` precedes `startMonth`. */
export function listMonths(startMonth: string, endMonth: string): string[] {
  const months: string[] = [];
  for (let month = startMonth; month <= endMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function isWeekend(isoWeekday: number): boolean {
  return isoWeekday >= SATURDAY;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}
