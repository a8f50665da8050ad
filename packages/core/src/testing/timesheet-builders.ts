import type { Absence } from '../model/absence';
import type { InterruptionType } from '../model/catalog';
import {
  DEFAULT_INTERRUPTION_TYPES,
  type DefaultInterruptionCode,
} from '../model/default-interruption-types';
import type { EmploymentTerm } from '../model/employee';
import type { MonthSheet, TimesheetDay } from '../model/month';
import { toInstant } from '../model/primitives';
import type { AttendanceRecord, RecordType } from '../model/record';
import type { MonthInput } from '../timesheet/counted-days';
import type { DayContext } from '../timesheet/day-projection';
import { toEpochMs } from '../timesheet/local-time';
import { buildMonthCalendar } from '../timesheet/month-calendar';
import { toTimesheetRecords, type CountableRecord } from '../timesheet/timesheet-record';
import { buildTerm } from './entity-builders';

export const TIMEZONE = 'Europe/Prague';

/** The default types. Each has its code as its id. */
export const INTERRUPTION_TYPES: InterruptionType[] = DEFAULT_INTERRUPTION_TYPES.map(type => ({
  ...type,
  id: type.code,
  updatedAt: toInstant(0),
}));

export type TestRecord = CountableRecord & Pick<AttendanceRecord, 'id' | 'source'>;
type TestContext = DayContext & Pick<MonthInput, 'employee'>;

/** `localDateTime` is `YYYY-MM-DD HH:mm` or `YYYY-MM-DD HH:mm:ss` in `TIMEZONE`. */
export function parseLocalMs(localDateTime: string): number {
  return toEpochMs(localDateTime.slice(0, 10), localDateTime.slice(11), TIMEZONE);
}

export function parseLocalInstant(localDateTime: string): string {
  return toInstant(parseLocalMs(localDateTime));
}

/** A code as `action` starts that interruption. The id is `localDateTime` and `action`. */
export function buildRecord(
  localDateTime: string,
  action: Exclude<RecordType, 'interruptionStart'> | DefaultInterruptionCode,
  fields: Partial<TestRecord> = {},
): TestRecord {
  const isRecordType =
    action === 'arrival' || action === 'departure' || action === 'interruptionEnd';
  return {
    id: `${localDateTime} ${action}`,
    type: isRecordType ? action : 'interruptionStart',
    at: parseLocalInstant(localDateTime),
    interruptionTypeId: isRecordType ? null : action,
    jobId: null,
    isConfirmed: false,
    deleted: false,
    source: 'chip',
    ...fields,
  };
}

export function buildShift(date: string, startTime: string, endTime: string): TestRecord[] {
  return [
    buildRecord(`${date} ${startTime}`, 'arrival'),
    buildRecord(`${date} ${endTime}`, 'departure'),
  ];
}

export function buildInterruption(
  date: string,
  startTime: string,
  endTime: string,
  code: DefaultInterruptionCode,
): TestRecord[] {
  return [
    buildRecord(`${date} ${startTime}`, code),
    buildRecord(`${date} ${endTime}`, 'interruptionEnd'),
  ];
}

export function buildJobChange(localDateTime: string, jobId: string): TestRecord[] {
  return [
    buildRecord(localDateTime, 'departure'),
    buildRecord(localDateTime, 'arrival', { jobId }),
  ];
}

export function buildAbsence(
  code: DefaultInterruptionCode,
  startDate: string,
  fields: Partial<Absence> = {},
): Absence {
  return {
    id: `${startDate} ${code}`,
    employeeId: 'employee',
    interruptionTypeId: code,
    startDate,
    endDate: startDate,
    isHalfDay: false,
    deleted: false,
    version: 1,
    updatedAt: toInstant(0),
    ...fields,
  };
}

export function buildEmployee(term: Partial<EmploymentTerm> = {}): MonthInput['employee'] {
  return { id: 'employee', employedFrom: null, employedUntil: null, terms: [buildTerm(term)] };
}

/** The default `nowMs` lies after all of 2026. */
export function buildDayContext(fields: Partial<TestContext> = {}): TestContext {
  return {
    timezone: TIMEZONE,
    trackingStartDate: null,
    overrides: [],
    employee: buildEmployee(),
    interruptionTypes: INTERRUPTION_TYPES,
    absences: [],
    nowMs: parseLocalMs('2027-01-15 12:00'),
    ...fields,
  };
}

/** The default month is June 2026, which starts on a Monday and has a fund of 176 h. */
export function buildMonthInput({
  month = '2026-06',
  records = [],
  ...fields
}: Partial<TestContext> & { month?: string; records?: TestRecord[] }): MonthInput {
  const context = buildDayContext(fields);
  return {
    ...context,
    calendar: buildMonthCalendar({ ...context, month }),
    records: toTimesheetRecords(records),
  };
}

export function findDay(sheet: MonthSheet, date: string): TimesheetDay | undefined {
  return sheet.days.find(day => day.date === date);
}

/** Returns each flag or warning of the month after its date, as in `2026-06-01 missingBreak`. */
export function listDayCodes(sheet: MonthSheet, field: 'flags' | 'warnings'): string[] {
  return sheet.days.flatMap(day => day[field].map(code => `${day.date} ${code}`));
}
