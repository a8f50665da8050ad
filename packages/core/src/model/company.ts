import moment from 'moment-timezone';
import { z } from 'zod';
import { dateSchema, idSchema, nameSchema } from './primitives';

export const DEFAULT_RETENTION_DAYS = 90;

const timezoneSchema = z.string().refine(name => moment.tz.zone(name) !== null, {
  error: issue => `must be an IANA timezone, received ${JSON.stringify(issue.input)}`,
});

export const companySchema = z.object({
  id: idSchema,
  name: nameSchema,
  timezone: timezoneSchema,
  /** The company's identifier in ABRA Flexi; null when payroll is exported as a file. */
  erpCompanyCode: nameSchema.nullable(),
  /** Days before this date have no fund. */
  trackingStartDate: dateSchema.nullable(),
  /** The three switches of a phone that registers itself. */
  defaultPhotoOn: z.boolean(),
  defaultGpsOn: z.boolean(),
  defaultJobRequired: z.boolean(),
  /** `hasAutomaticBreak` of a new employee; null, which acts as false, until it is decided. */
  defaultHasAutomaticBreak: z.boolean().nullable(),
  /** Age at which check photos and positions are purged. */
  retentionDays: z.int().min(1).max(3650),
  /** The administrator hid the set-up checklist before finishing it. */
  isChecklistHidden: z.boolean(),
});
export type Company = z.infer<typeof companySchema>;

/** Adds a company holiday, or with `isHoliday: false` removes a public one. */
export const calendarOverrideSchema = z.object({
  date: dateSchema,
  isHoliday: z.boolean(),
  name: nameSchema.nullable(),
});
export type CalendarOverride = z.infer<typeof calendarOverrideSchema>;
