import { z } from 'zod';
import { employeeSchema, employmentTermSchema } from '../model/employee';
import { dateSchema } from '../model/primitives';
import { userInputSchema } from './users';

export const termValuesSchema = employmentTermSchema.omit({ validFrom: true });
export type TermValues = z.infer<typeof termValuesSchema>;

/** An employee with the values of today's term as flat fields. */
export const employeeDetailsSchema = employeeSchema.extend({
  ...termValuesSchema.shape,
  archived: z.boolean(),
});
export type EmployeeDetails = z.infer<typeof employeeDetailsSchema>;

/** The optional fields go only to an administrator and to the employee themself. */
export const employeeViewSchema = employeeDetailsSchema.partial().required({
  id: true,
  personalNo: true,
  name: true,
  photoRef: true,
  centreId: true,
  archived: true,
});
export type EmployeeView = z.infer<typeof employeeViewSchema>;

const editableFieldsSchema = employeeSchema
  .pick({ personalNo: true, name: true, employedFrom: true, employedUntil: true })
  .extend(termValuesSchema.shape)
  .partial();
export type EmployeeFields = z.infer<typeof editableFieldsSchema>;

export const employeeInputSchema = editableFieldsSchema.required({
  personalNo: true,
  name: true,
  centreId: true,
  hourlyRate: true,
});
export type EmployeeInput = z.infer<typeof employeeInputSchema>;

/** With `account`, the employee and the user are stored together or not at all. */
export const newEmployeeSchema = employeeInputSchema.extend({
  account: userInputSchema.omit({ employeeId: true, name: true }).optional(),
});
export type NewEmployee = z.infer<typeof newEmployeeSchema>;

export const employeeChangesSchema = editableFieldsSchema.extend({
  /** The first day of the changed term values. Defaults to the first of the current month. */
  validFrom: dateSchema.optional(),
  archived: z.boolean().optional(),
  /** With `archived: false`, the days between `employedUntil` and this date get no fund. */
  returnDate: dateSchema.optional(),
});
export type EmployeeChanges = z.infer<typeof employeeChangesSchema>;

/** `employedUntil` defaults to that of the `ArchiveProposal`. */
export const archiveOptionsSchema = z.object({ employedUntil: dateSchema.optional() });

export const archiveProposalSchema = z.object({
  employedUntil: dateSchema,
  /** The last day with a record or an absence. */
  lastAttendanceDate: dateSchema.nullable(),
});
export type ArchiveProposal = z.infer<typeof archiveProposalSchema>;
