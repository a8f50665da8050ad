import { z } from 'zod';
import { idSchema, instantSchema, monthSchema, reasonSchema } from './primitives';

/** An administrator's change to the carried balance, such as an opening balance or a payout. */
export const balanceAdjustmentSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  month: monthSchema,
  minutes: z.int().min(-600_000).max(600_000),
  reason: reasonSchema,
  userId: idSchema,
  at: instantSchema,
});
export type BalanceAdjustment = z.infer<typeof balanceAdjustmentSchema>;
