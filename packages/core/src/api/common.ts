import { z } from 'zod';
import { DomainError } from '../errors';
import { idSchema } from '../model/primitives';

export const idParamsSchema = z.object({ id: idSchema });

export interface ItemList<Item> {
  items: Item[];
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export const errorResponseSchema = z.object({ error: errorSchema });

const MAX_REPORTED_ISSUES = 5;
const MAX_ISSUE_LENGTH = 200;

/** Returns the parsed `input`, or throws `invalidInput` that names each field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES).map(issue => ({
    path: issue.path.join('.'),
    message: issue.message.slice(0, MAX_ISSUE_LENGTH),
  }));
  const message = issues.map(issue => `${issue.path || 'input'}: ${issue.message}`).join('; ');
  throw new DomainError('invalidInput', message, { issues });
}
