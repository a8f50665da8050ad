import { z } from 'zod';

export const MAX_CODE_LENGTH = 30;
export const MAX_NAME_LENGTH = 120;
export const MAX_REASON_LENGTH = 500;

const SUPPORTED_YEAR_PATTERN = /^(19[5-9]|20\d)\d-/;
// PostgreSQL stores neither NUL nor an unpaired surrogate, and XML forbids the other characters.
const PRINTABLE_TEXT_PATTERN = /^(?:[^\p{Cc}\p{Cs}\uFFFE\uFFFF]|[\t\n\r])*$/u;

function describeMismatch(format: string): { error: (issue: { input?: unknown }) => string } {
  return { error: issue => `must match ${format}, received ${JSON.stringify(issue.input)}` };
}

const yearRangeError = describeMismatch('a year from 1950 to 2099');

/** Non-empty text, trimmed and in Unicode NFC. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(1)
    .max(maxLength, { abort: true })
    .regex(PRINTABLE_TEXT_PATTERN, 'must not contain control characters');
}

export const idSchema = z.guid(describeMismatch('a UUID')).toLowerCase();
export const codeSchema = createTextSchema(MAX_CODE_LENGTH);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const reasonSchema = createTextSchema(MAX_REASON_LENGTH);

export const dateSchema = z.iso
  .date({ ...describeMismatch('YYYY-MM-DD'), abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, yearRangeError);

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, { ...describeMismatch('YYYY-MM'), abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, yearRangeError);

/** ISO 8601 lets a client omit the seconds, as Java does, and the colon of the offset. */
function toRfc3339(instant: string): string {
  return instant.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** Accepts any offset and yields the `toISOString` form, so instants compare as strings. */
export const instantSchema = z
  .string()
  .overwrite(toRfc3339)
  .check(
    z.iso.datetime({ offset: true, ...describeMismatch('ISO 8601 with an offset'), abort: true }),
  )
  .overwrite(value => new Date(value).toISOString())
  .regex(SUPPORTED_YEAR_PATTERN, yearRangeError);

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
