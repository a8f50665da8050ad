import { z } from 'zod';
import { calendarOverrideSchema, companySchema } from '../model/company';
import { monthStateSchema } from '../model/month';
import { dateSchema, monthSchema } from '../model/primitives';

export const companySettingsSchema = companySchema.omit({
  id: true,
  timezone: true,
  erpCompanyCode: true,
});

export const companyChangesSchema = companySettingsSchema.partial().extend({
  /** Also gives `defaultHasAutomaticBreak` to every current employee from this date. */
  automaticBreakFrom: dateSchema.optional(),
});
export type CompanyChanges = z.infer<typeof companyChangesSchema>;

export const calendarDayInputSchema = calendarOverrideSchema
  .omit({ date: true })
  .partial({ name: true });
export type CalendarDayInput = z.infer<typeof calendarDayInputSchema>;

/** In the order of the checklist. */
export const setupStepSchema = z.enum([
  'startDate',
  'automaticBreak',
  'centres',
  'employees',
  'chips',
  'terminal',
]);
export type SetupStep = z.infer<typeof setupStepSchema>;

/** The figures of Admin home. Counts leave out inactive, archived and revoked rows. */
export const companyOverviewSchema = z.object({
  presence: z.object({ inCount: z.int(), totalCount: z.int() }),
  payroll: z.object({ month: monthSchema, state: monthStateSchema }),
  employeeCount: z.int(),
  chipCount: z.int(),
  employeeWithoutChipCount: z.int(),
  centreCount: z.int(),
  userCount: z.int(),
  interruptionTypeCount: z.int(),
  jobCount: z.int(),
  deviceCount: z.int(),
  terminalCount: z.int(),
  offlineTerminalCount: z.int(),
  /** Empty once the checklist is finished or hidden. */
  remainingSetupSteps: z.array(setupStepSchema),
});
export type CompanyOverview = z.infer<typeof companyOverviewSchema>;
