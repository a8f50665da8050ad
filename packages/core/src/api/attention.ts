import { z } from 'zod';
import { attentionReviewSchema } from '../model/attention-review';
import { dayFlagSchema } from '../model/month';
import { dateSchema, idSchema, monthSchema, nameSchema } from '../model/primitives';
import { attendanceRecordSchema } from '../model/record';

export const MAX_ATTENTION_ITEMS = 500;

/** In the order of the list. The kinds that can occur in bulk come last. */
export const attentionKindSchema = z.enum([
  ...dayFlagSchema.options,
  'mockedPosition',
  'unverifiedTime',
  'lateUpload',
  'shiftTooLong',
  'emptyWorkday',
  'missingPhoto',
]);
export type AttentionKind = z.infer<typeof attentionKindSchema>;

const itemKeySchema = attentionReviewSchema.shape.itemKey;

export const attentionItemSchema = z.object({
  key: itemKeySchema,
  kind: attentionKindSchema,
  employeeId: idSchema,
  employeeName: nameSchema,
  photoRef: idSchema.nullable(),
  date: dateSchema,
  /** Null for a finding about the whole day. */
  record: attendanceRecordSchema.pick({ id: true, at: true, receivedAt: true }).nullable(),
  isReviewed: z.boolean(),
  canEdit: z.boolean(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const attentionListSchema = z.object({
  /** At most `MAX_ATTENTION_ITEMS` open items, followed by at most as many reviewed ones. */
  items: z.array(attentionItemSchema),
  openCount: z.int(),
});
export type AttentionList = z.infer<typeof attentionListSchema>;

export const attentionReviewInputSchema = z.object({
  month: monthSchema,
  itemKeys: z.array(itemKeySchema).min(1).max(MAX_ATTENTION_ITEMS),
  isReviewed: z.boolean(),
});
export type AttentionReviewInput = z.infer<typeof attentionReviewInputSchema>;
