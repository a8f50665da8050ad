import { z } from 'zod';
import { absenceSchema } from '../model/absence';
import { interruptionTypeSchema, jobSchema } from '../model/catalog';
import { calendarOverrideSchema, companySchema } from '../model/company';
import { employeeSchema, employmentTermSchema } from '../model/employee';
import { monthSummarySchema, timesheetDaySchema } from '../model/month';
import { idSchema, monthSchema, nameSchema, reasonSchema } from '../model/primitives';
import { attendanceRecordSchema } from '../model/record';

export const monthQuerySchema = z.object({ month: monthSchema, centre: idSchema.optional() });
export type MonthQuery = z.infer<typeof monthQuerySchema>;

export const employeeMonthParamsSchema = z.object({ id: idSchema, month: monthSchema });

// `wage` and `hourlyRate` go only to an administrator and to the employee themself.
const summaryViewSchema = monthSummarySchema.partial({ wage: true });
export type SummaryView = z.infer<typeof summaryViewSchema>;
const termViewSchema = employmentTermSchema.partial({ hourlyRate: true });

export const monthOverviewItemSchema = summaryViewSchema.extend(
  employeeSchema.pick({ name: true, personalNo: true, photoRef: true }).shape,
);
export type MonthOverviewItem = z.infer<typeof monthOverviewItemSchema>;

const recordViewSchema = attendanceRecordSchema.extend({
  deviceName: nameSchema.optional(),
  /** The reason of the latest edit. Absent while the record has no edit log. */
  editReason: reasonSchema.optional(),
});
export type RecordView = z.infer<typeof recordViewSchema>;

const dayViewSchema = timesheetDaySchema.omit({ hourlyRate: true }).extend({
  /** In time order. An overnight departure is under the day of its arrival. */
  records: z.array(recordViewSchema),
  deletedRecords: z.array(recordViewSchema),
});
export type DayView = z.infer<typeof dayViewSchema>;

/** With the records of the days, this lets the app recalculate the month. */
const calculationInputSchema = companySchema
  .pick({ timezone: true, trackingStartDate: true })
  .extend({
    overrides: z.array(calendarOverrideSchema),
    employee: employeeSchema
      .pick({ id: true, employedFrom: true, employedUntil: true })
      .extend({ terms: z.tuple([termViewSchema], termViewSchema) }),
    interruptionTypes: z.array(interruptionTypeSchema),
    /** Includes deleted absences. */
    absences: z.array(absenceSchema),
    /** The records of neighbouring months that can influence this one. */
    adjacentRecords: z.array(recordViewSchema),
  });
export type CalculationInput = z.infer<typeof calculationInputSchema>;

/** What a supervisor sees of another centre's employee. */
const restrictedMonthSchema = z.object({
  employee: employeeSchema
    .pick({ id: true, name: true, photoRef: true })
    .extend({ centreName: nameSchema }),
  canEdit: z.literal(false),
  summary: z.null(),
  days: z.array(dayViewSchema).length(0),
});

export const monthViewSchema = restrictedMonthSchema.extend({
  /** The caller has edit rights, and the month is open. */
  canEdit: z.boolean(),
  summary: summaryViewSchema,
  days: z.array(dayViewSchema),
  /** The jobs that the records and the summary refer to. */
  jobs: z.array(jobSchema),
  calculationInput: calculationInputSchema,
});
export type MonthView = z.infer<typeof monthViewSchema>;

export const employeeMonthSchema = z.union([monthViewSchema, restrictedMonthSchema]);
export type EmployeeMonth = z.infer<typeof employeeMonthSchema>;
