import { z } from 'zod';
import { codeSchema, idSchema, instantSchema, nameSchema } from './primitives';

/** Interruption type codes that the counting rules treat specially. */
export const BREAK_CODE = 'BREAK';
export const TOIL_CODE = 'TOIL';

const catalogItemSchema = z.object({
  id: idSchema,
  code: codeSchema,
  name: nameSchema,
  active: z.boolean(),
  /**
   * A deleted item is inactive, hidden from lists and frees its code. The row remains, because a
   * punch that waits on an offline device may still refer to it.
   */
  deleted: z.boolean(),
  updatedAt: instantSchema,
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const centreSchema = catalogItemSchema;
export type Centre = z.infer<typeof centreSchema>;

export const jobSchema = catalogItemSchema.extend({ centreId: idSchema.nullable() });
export type Job = z.infer<typeof jobSchema>;

export const interruptionTypeSchema = catalogItemSchema.extend({
  paid: z.boolean(),
  countsAsWork: z.boolean(),
  /** Unpaid time of this type is no debt in the carried balance. */
  isExcused: z.boolean(),
  /** Code from ABRA Flexi's `ciselnik-mzdovych-slozek`; null sends no absence. */
  flexiCode: codeSchema.nullable(),
  /** Money S3's absence `Typ`; null writes no absence. */
  moneyS3Type: z.int().min(0).max(10).nullable(),
});
export type InterruptionType = z.infer<typeof interruptionTypeSchema>;

/** Whether `code` is BREAK or TOIL in any letter case. */
export function isReservedCode(code: string): boolean {
  return [BREAK_CODE, TOIL_CODE].includes(code.toUpperCase());
}
