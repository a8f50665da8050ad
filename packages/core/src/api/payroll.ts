import { z } from 'zod';
import { jobSchema } from '../model/catalog';
import { deviceSchema } from '../model/device';
import { employeeSchema } from '../model/employee';
import { dayFlagSchema, monthSummarySchema } from '../model/month';
import { monthEventSchema } from '../model/month-event';
import { dateSchema, idSchema, monthSchema } from '../model/primitives';

/** A month of one centre, or of the whole company when `centreId` is null. */
export interface MonthScope {
  month: string;
  centreId: string | null;
}

export const monthParamsSchema = z.object({ id: monthSchema });
export const centreQuerySchema = z.object({ centre: idSchema.optional() });

// Strict, because a misspelt `centreId` would otherwise act on the whole company.
export const monthActionSchema = z.strictObject({
  centreId: idSchema.nullable().default(null),
  /** Lets a close go ahead despite findings. The other actions ignore it. */
  acceptWarnings: z.boolean().default(false),
});
export type MonthCloseInput = MonthScope & { acceptWarnings: boolean };

/** The number of employees whose month an action changed. */
export const monthActionResultSchema = z.object({ employeeCount: z.int() });
export type MonthActionResult = z.infer<typeof monthActionResultSchema>;

const employeeFindingSchema = z.object({ employeeId: idSchema, date: dateSchema });

const monthDayFindingSchema = employeeFindingSchema.extend({
  kind: z.enum([...dayFlagSchema.options, 'emptyWorkday', 'shiftTooLong', 'outsideEmployment']),
});
export type MonthDayFinding = z.infer<typeof monthDayFindingSchema>;

const monthFindingSchema = z.discriminatedUnion('kind', [
  monthDayFindingSchema,
  employeeFindingSchema.extend({
    kind: z.literal('rejectedRecord'),
    recordId: idSchema,
    /** The employee has no row when they are not in the month. */
    employeeName: z.string(),
  }),
  employeeFindingSchema.extend({ kind: z.literal('openRequest'), requestId: idSchema }),
  z.object({
    kind: z.literal('unsyncedDevice'),
    device: deviceSchema.pick({ id: true, name: true, lastSeen: true, pendingCount: true }),
  }),
  z.object({ kind: z.literal('partialMonth'), trackingStartDate: dateSchema }),
  z.object({ kind: z.literal('unfinishedMonth') }),
]);
export type MonthFinding = z.infer<typeof monthFindingSchema>;

export const exportProgressSchema = z.object({
  pendingCount: z.int(),
  exportedCount: z.int(),
  failedCount: z.int(),
});
export type ExportProgress = z.infer<typeof exportProgressSchema>;

const payrollRowSchema = monthSummarySchema.extend({
  ...employeeSchema.pick({ name: true, personalNo: true, photoRef: true }).shape,
  isExportPending: z.boolean(),
});
export type PayrollRow = z.infer<typeof payrollRowSchema>;

const monthLogEntrySchema = monthEventSchema.extend({
  userName: z.string(),
  centreName: z.string().nullable(),
});
export type MonthLogEntry = z.infer<typeof monthLogEntrySchema>;

export const payrollOverviewSchema = z.object({
  /** By surname. */
  rows: z.array(payrollRowSchema),
  /** Of an employee whose month is closed, only rejected punches are reported. */
  findings: z.array(monthFindingSchema),
  /** The jobs that `jobH` of the rows refers to. */
  jobs: z.array(jobSchema),
  progress: exportProgressSchema,
  /** Newest first. */
  log: z.array(monthLogEntrySchema),
  /** False when the company completes its export with a file. */
  hasBusinessSystem: z.boolean(),
});
export type PayrollOverview = z.infer<typeof payrollOverviewSchema>;
