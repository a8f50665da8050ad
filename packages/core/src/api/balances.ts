import { z } from 'zod';
import { balanceAdjustmentSchema } from '../model/balance-adjustment';
import { monthSchema, nameSchema } from '../model/primitives';

export const balanceAdjustmentInputSchema = balanceAdjustmentSchema
  .pick({ month: true, reason: true })
  .extend({
    minutes: balanceAdjustmentSchema.shape.minutes.refine(value => value !== 0, 'must not be 0'),
  });
export type BalanceAdjustmentInput = z.infer<typeof balanceAdjustmentInputSchema>;

const balanceMonthSchema = z.object({
  month: monthSchema,
  /** Null while the month is open; only its adjustments count then. */
  closedBalanceH: z.number().nullable(),
  /** The part of the month's deficit that excused absence cancels. */
  excusedH: z.number(),
  adjustments: z.array(balanceAdjustmentSchema.extend({ userName: z.string() })),
  /** The running total after this month. */
  carriedH: z.number(),
});
export type BalanceMonth = z.infer<typeof balanceMonthSchema>;

export const carriedBalanceSchema = z.object({
  employeeName: nameSchema,
  carriedH: z.number(),
  /** Newest first. */
  months: z.array(balanceMonthSchema),
});
export type CarriedBalance = z.infer<typeof carriedBalanceSchema>;
