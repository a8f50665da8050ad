import { z } from 'zod';
import { absenceSchema } from '../model/absence';
import { centreSchema, interruptionTypeSchema, jobSchema } from '../model/catalog';
import { chipSchema } from '../model/chip';
import { calendarOverrideSchema, companySchema } from '../model/company';
import { deviceSchema, lockLevelSchema } from '../model/device';
import { employeeSchema, employmentTermSchema } from '../model/employee';
import { codeSchema, idSchema, instantSchema, nameSchema } from '../model/primitives';
import { attendanceRecordSchema } from '../model/record';

const syncTermSchema = employmentTermSchema.omit({ hourlyRate: true });

/** An employee as a device caches it, with today's centre and without hourly rates. */
export const syncEmployeeSchema = employeeSchema.omit({ archivedAt: true }).extend({
  centreId: idSchema,
  archived: z.boolean(),
  terms: z.tuple([syncTermSchema], syncTermSchema),
});
export type SyncEmployee = z.infer<typeof syncEmployeeSchema>;

/** A record as a device caches it, without its check photo and position. */
export const syncRecordSchema = attendanceRecordSchema.pick({
  id: true,
  employeeId: true,
  type: true,
  interruptionTypeId: true,
  jobId: true,
  at: true,
  source: true,
  syncState: true,
  deleted: true,
  isConfirmed: true,
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export const MAX_REPORTED_REJECTION_COUNT = 50;
const idListSchema = z.array(idSchema).max(MAX_REPORTED_REJECTION_COUNT);

/** What a device reports about itself with each poll. A terminal's token already names it. */
export const deviceReportSchema = z.object({
  deviceId: idSchema.optional(),
  pendingCount: z.coerce.number().pipe(deviceSchema.shape.pendingCount).optional(),
  lockLevel: lockLevelSchema.optional(),
  appVersion: codeSchema.optional(),
  /** A record that the server has acknowledged to this device. */
  lastStoredId: idSchema.optional(),
  /** The comma-separated ids of the rejected punches that the device still holds. */
  rejectedIds: z
    .string()
    .refine(
      ids => idListSchema.safeParse(ids.split(',')).success,
      `must be at most ${MAX_REPORTED_REJECTION_COUNT} comma-separated UUIDs`,
    )
    .optional(),
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;

export const changesQuerySchema = deviceReportSchema.extend({
  cursor: z.string().regex(/^\d{1,13}-\d{1,10}$/, 'must be the cursor of an earlier response'),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const syncDataSchema = z.object({
  /** True when the lists replace the device's cache; false when they are upserted into it. */
  isSnapshot: z.boolean(),
  cursor: z.string(),
  /** The record `lastStoredId` is missing, as after a restore from a backup. */
  hasLostRecords: z.boolean(),
  serverTime: instantSchema,
  company: companySchema,
  /** Null when the request named no device that the caller may use. */
  device: deviceSchema.nullable(),
  /** Always complete. */
  calendar: z.array(calendarOverrideSchema),
  centres: z.array(centreSchema),
  interruptionTypes: z.array(interruptionTypeSchema),
  jobs: z.array(jobSchema),
  employees: z.array(syncEmployeeSchema),
  chips: z.array(chipSchema),
  records: z.array(syncRecordSchema),
  /** The device drops the records before this instant. */
  recordsFrom: instantSchema,
  absences: z.array(absenceSchema),
  /** The reported `rejectedIds` that an administrator has applied or dismissed. */
  decidedIds: z.array(idSchema),
  /**
   * Every employee and chip that the device may keep. Null when none was removed. Listing the
   * removed ones instead would disclose the chips of other centres.
   */
  roster: z.object({ employeeIds: z.array(idSchema), chipUids: z.array(z.string()) }).nullable(),
});
export type SyncData = z.infer<typeof syncDataSchema>;

/** The phone generates `id`, so a repeated request registers it once. */
export const phoneRegistrationSchema = z.object({ id: idSchema, name: nameSchema });
export type PhoneRegistration = z.infer<typeof phoneRegistrationSchema>;
