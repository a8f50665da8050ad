import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

export function normalizeChipUid(uid: string): string {
  return uid.replace(/[\s:-]/g, '').toUpperCase();
}

/** Phones and ID cards report a new 4-byte UID that starts with 08 on every read. */
export function isRandomChipUid(normalizedUid: string): boolean {
  return normalizedUid.length === 8 && normalizedUid.startsWith('08');
}

export const chipUidSchema = z
  .string()
  .overwrite(normalizeChipUid)
  .regex(/^[0-9A-F]{2,64}$/, 'must be 2 to 64 hexadecimal digits');

export const chipSchema = z.object({
  uid: chipUidSchema,
  employeeId: idSchema,
  enrolledAt: instantSchema,
  active: z.boolean(),
  updatedAt: instantSchema,
});
export type Chip = z.infer<typeof chipSchema>;
