import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, reasonSchema } from './primitives';
import { recordTypeSchema } from './record';

export const approvalStateSchema = z.enum(['open', 'approved', 'rejected', 'cancelled']);
export type ApprovalState = z.infer<typeof approvalStateSchema>;

const requestBaseSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  reason: reasonSchema,
  state: approvalStateSchema,
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
  decidedByUserId: idSchema.nullable(),
  decisionNote: reasonSchema.nullable(),
});

export const absenceRequestSchema = requestBaseSchema.extend({
  kind: z.literal('absence'),
  interruptionTypeId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  isHalfDay: z.boolean(),
});

/** Asks to change the record `recordId`, or to add a record when it is null. */
export const correctionRequestSchema = requestBaseSchema.extend({
  kind: z.literal('correction'),
  recordId: idSchema.nullable(),
  type: recordTypeSchema,
  interruptionTypeId: idSchema.nullable(),
  at: instantSchema,
  /** True asks to delete the record `recordId`, whose values the other fields repeat. */
  deleted: z.boolean(),
});

export const approvalRequestSchema = z.discriminatedUnion('kind', [
  absenceRequestSchema,
  correctionRequestSchema,
]);
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;
