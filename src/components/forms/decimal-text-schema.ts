import { z } from 'zod';

/** Reads typed text as a number, with a decimal comma or point, and then applies `numberSchema`. */
export function createDecimalTextSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .overwrite(text => text.replace(/\s/g, '').replace(',', '.'))
    .min(1, { abort: true })
    .regex(/^-?\d+(\.\d+)?$/, 'common.validation.number')
    .transform(Number)
    .pipe(numberSchema);
}
