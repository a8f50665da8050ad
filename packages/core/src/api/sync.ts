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

/** An employee as a device caches it, without hourly rates. */
export const syncEmployeeSchema = employeeSchema.extend({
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

/** What a device reports about itself with each poll. A terminal's token already names it. */
export const deviceReportSchema = z.object({
  deviceId: idSchema.optional(),
  pendingCount: z.coerce.number().pipe(deviceSchema.shape.pendingCount).optional(),
  lockLevel: lockLevelSchema.optional(),
  appVersion: codeSchema.optional(),
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;

export const changesQuerySchema = deviceReportSchema.extend({ cursor: z.string().max(200) });
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const syncDataSchema = z.object({
  /** True when the lists replace the device's cache; false when they are upserted into it. */
  isSnapshot: z.boolean(),
  cursor: z.string(),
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
  /** Employees who were archived or are outside the device's centres. */
  removedEmployeeIds: z.array(idSchema),
  chips: z.array(chipSchema),
  /** Chips that now belong to an employee whom the device does not know. */
  removedChipUids: z.array(z.string()),
  records: z.array(syncRecordSchema),
  absences: z.array(absenceSchema),
});
export type SyncData = z.infer<typeof syncDataSchema>;

/** The phone generates `id`, so a repeated request registers it once. */
export const phoneRegistrationSchema = z.object({ id: idSchema, name: nameSchema });
export type PhoneRegistration = z.infer<typeof phoneRegistrationSchema>;
