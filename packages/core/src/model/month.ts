import { z } from 'zod';
import { dateSchema, idSchema, monthSchema } from './primitives';

const hoursByKeySchema = z.record(z.string(), z.number());

export const dayFlagSchema = z.enum(['missingDeparture', 'unpairedRecord', 'openInterruption']);
export type DayFlag = z.infer<typeof dayFlagSchema>;

/** Labour-law warnings. They never change the hours. */
const dayWarningSchema = z.enum(['missingBreak', 'shiftTooLong', 'restTooShort']);
export type DayWarning = z.infer<typeof dayWarningSchema>;

/** A counted span of punched time, in minutes since the Unix epoch. */
const daySegmentSchema = z.object({
  startMinute: z.int(),
  endMinute: z.int(),
  /** Null for ordinary work. */
  interruptionTypeId: idSchema.nullable(),
  jobId: idSchema.nullable(),
});
export type DaySegment = z.infer<typeof daySegmentSchema>;

export const timesheetDaySchema = z.object({
  date: dateSchema,
  isHoliday: z.boolean(),
  workedH: z.number(),
  fundH: z.number(),
  /** The fund that a holiday on a work weekday would have had. */
  holidayFundH: z.number(),
  balanceH: z.number(),
  paidAbsenceH: z.number(),
  /** By interruption type code. */
  absenceH: hoursByKeySchema,
  automaticBreakH: z.number(),
  flags: z.array(dayFlagSchema),
  warnings: z.array(dayWarningSchema),
  segments: z.array(daySegmentSchema),
  /** The rate at which the day is paid. Never sent to a supervisor or a terminal. */
  hourlyRate: z.number(),
});
export type TimesheetDay = z.infer<typeof timesheetDaySchema>;

export const monthStateSchema = z.enum(['open', 'closed', 'exported', 'exportFailed']);
export type MonthState = z.infer<typeof monthStateSchema>;

export const monthSummarySchema = z.object({
  employeeId: idSchema,
  month: monthSchema,
  /** The centre valid on the month's last employed day. */
  centreId: idSchema,
  workedH: z.number(),
  fundH: z.number(),
  balanceH: z.number(),
  /** The balance of the days before today. */
  balanceToDateH: z.number(),
  paidAbsenceH: z.number(),
  /** Unpaid absence of `isExcused` types, up to each day's negative balance. */
  excusedAbsenceH: z.number(),
  toilTakenH: z.number(),
  /** By interruption type code. */
  absenceH: hoursByKeySchema,
  /** Worked hours by job id. */
  jobH: hoursByKeySchema,
  nightH: z.number(),
  weekendH: z.number(),
  publicHolidayH: z.number(),
  /** The fund that holidays on work weekdays would have had. */
  holidayFundH: z.number(),
  workedDayCount: z.int(),
  flaggedDayCount: z.int(),
  /** CZK, exact to two decimals. Never sent to a supervisor. */
  wage: z.number(),
  state: monthStateSchema,
  exportError: z.string().nullable(),
});
export type MonthSummary = z.infer<typeof monthSummarySchema>;

/** One employee's month: calculated while it is open, stored once it is closed. */
export interface MonthSheet {
  summary: MonthSummary;
  days: TimesheetDay[];
}
