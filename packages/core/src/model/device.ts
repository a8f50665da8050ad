import { z } from 'zod';
import { codeSchema, createTextSchema, idSchema, instantSchema, nameSchema } from './primitives';

/** `locked` needs device-owner rights; `pinned` is screen pinning, which a user can leave. */
export const lockLevelSchema = z.enum(['locked', 'pinned', 'none']);
export type LockLevel = z.infer<typeof lockLevelSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  mode: z.enum(['terminal', 'mobile']),
  /** Empty means all centres. */
  centreIds: z.array(idSchema),
  photoOn: z.boolean(),
  gpsOn: z.boolean(),
  jobRequired: z.boolean(),
  /** Opaque to the server. Required for a terminal. */
  adminPinHash: createTextSchema(500).nullable(),
  /** The user whose phone registered itself; null for a device that an administrator set up. */
  userId: idSchema.nullable(),
  revoked: z.boolean(),
  lastSeen: instantSchema.nullable(),
  pendingCount: z.int().min(0).max(1_000_000),
  lockLevel: lockLevelSchema.nullable(),
  appVersion: codeSchema.nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

/** The fields that a device reports about itself. */
export type DeviceStatus = Pick<Device, 'lastSeen' | 'pendingCount' | 'lockLevel' | 'appVersion'>;
