import { z } from 'zod';
import { editLogSchema } from '../model/edit-log';
import { reasonSchema } from '../model/primitives';
import { attendanceRecordSchema } from '../model/record';

export const manualRecordInputSchema = attendanceRecordSchema
  .pick({ id: true, employeeId: true, type: true, at: true, interruptionTypeId: true, jobId: true })
  .partial({ id: true, interruptionTypeId: true, jobId: true })
  .extend({ reason: reasonSchema });
export type ManualRecordInput = z.infer<typeof manualRecordInputSchema>;

/** An omitted field keeps its value. `version` is that of the record which the editor saw. */
export const recordChangesSchema = attendanceRecordSchema
  .pick({
    type: true,
    at: true,
    interruptionTypeId: true,
    jobId: true,
    deleted: true,
    version: true,
  })
  .partial()
  .extend({ reason: reasonSchema });
export type RecordChanges = z.infer<typeof recordChangesSchema>;

export const editLogViewSchema = editLogSchema.extend({ userName: z.string() });
export type EditLogView = z.infer<typeof editLogViewSchema>;
