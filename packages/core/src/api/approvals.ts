import { z } from 'zod';
import {
  absenceRequestSchema,
  approvalRequestSchema,
  approvalStateSchema,
  correctionRequestSchema,
} from '../model/approval-request';
import { dayFlagSchema } from '../model/month';
import { dateSchema, idSchema, nameSchema, reasonSchema } from '../model/primitives';
import { attendanceRecordSchema } from '../model/record';

const absenceChangeSchema = absenceRequestSchema
  .pick({ kind: true, interruptionTypeId: true, startDate: true, endDate: true })
  .extend({ isHalfDay: z.boolean().default(false) });
export type AbsenceChange = z.infer<typeof absenceChangeSchema>;

const correctionChangeSchema = correctionRequestSchema
  .pick({ kind: true, type: true, at: true })
  .extend({
    recordId: idSchema.nullable().default(null),
    interruptionTypeId: idSchema.nullable().default(null),
    deleted: z.boolean().default(false),
  });
export type CorrectionChange = z.infer<typeof correctionChangeSchema>;

/** What a request asks for. */
export const requestedChangeSchema = z.discriminatedUnion('kind', [
  absenceChangeSchema,
  correctionChangeSchema,
]);
export type RequestedChange = z.infer<typeof requestedChangeSchema>;

export const requestInputSchema = z.discriminatedUnion('kind', [
  absenceChangeSchema.extend({ reason: reasonSchema }),
  correctionChangeSchema.extend({ reason: reasonSchema }),
]);
export type RequestInput = z.infer<typeof requestInputSchema>;

export const requestQuerySchema = z
  .object({ employeeId: idSchema, state: approvalStateSchema })
  .partial();
export type RequestQuery = z.infer<typeof requestQuerySchema>;

export const rejectionInputSchema = z.object({ note: reasonSchema.optional() });
export type RejectionInput = z.infer<typeof rejectionInputSchema>;

const effectFiguresSchema = z.object({
  workedH: z.number(),
  absenceH: z.number(),
  balanceH: z.number(),
});

/** The days that a change alters, summed without it and with it. */
export const requestEffectSchema = z.object({
  dayCount: z.int(),
  before: effectFiguresSchema,
  after: effectFiguresSchema,
  /** The flags that those days have with the change. */
  flags: z.array(dayFlagSchema),
});
export type RequestEffect = z.infer<typeof requestEffectSchema>;

const absentColleagueSchema = z.object({
  name: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  /** False for an absence that is only requested. */
  isApproved: z.boolean(),
});
export type AbsentColleague = z.infer<typeof absentColleagueSchema>;

export const inboxItemSchema = z.object({
  request: approvalRequestSchema,
  employeeName: nameSchema,
  photoRef: idSchema.nullable(),
  /** Why the caller cannot decide the request; null when they can. */
  refusalCode: z.enum(['forbidden', 'ownRequest']).nullable(),
  /** The record that a correction changes, as it is now. */
  currentRecord: attendanceRecordSchema
    .pick({ type: true, at: true, interruptionTypeId: true })
    .nullable(),
  effect: requestEffectSchema,
  /** Colleagues of the same centre who are away during a requested absence. */
  absentColleagues: z.array(absentColleagueSchema),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;
