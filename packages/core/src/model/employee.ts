import { z } from 'zod';
import { codeSchema, dateSchema, idSchema, instantSchema, nameSchema } from './primitives';

export const employmentTermSchema = z.object({
  validFrom: dateSchema,
  centreId: idSchema,
  /** CZK, with at most two decimals. */
  hourlyRate: z.number().min(0).max(100_000).multipleOf(0.01),
  dailyFundHours: z.number().min(0).max(24),
  /** ISO weekday numbers; 1 is Monday. */
  workWeekdays: z.array(z.int().min(1).max(7)).max(7),
  hasOvernightShifts: z.boolean(),
  hasAutomaticBreak: z.boolean(),
});
export type EmploymentTerm = z.infer<typeof employmentTermSchema>;

export const employeeSchema = z.object({
  id: idSchema,
  personalNo: codeSchema,
  name: nameSchema,
  photoRef: idSchema.nullable(),
  employedFrom: dateSchema.nullable(),
  employedUntil: dateSchema.nullable(),
  /** Punches made before this instant are still accepted. */
  archivedAt: instantSchema.nullable(),
  /** Ascending by `validFrom`. */
  terms: z.tuple([employmentTermSchema], employmentTermSchema),
  updatedAt: instantSchema,
});
export type Employee = z.infer<typeof employeeSchema>;

/** Returns the term valid on `date`. The first term also covers the days before its `validFrom`. */
export function getTermOnDate<Term extends { validFrom: string }>(
  terms: readonly [Term, ...Term[]],
  date: string,
): Term {
  let validTerm = terms[0];
  for (const term of terms) {
    if (term.validFrom <= date) {
      validTerm = term;
    }
  }
  return validTerm;
}

export function isEmployedOnDate(
  { employedFrom, employedUntil }: Pick<Employee, 'employedFrom' | 'employedUntil'>,
  date: string,
): boolean {
  return (
    (employedFrom === null || employedFrom <= date) &&
    (employedUntil === null || date <= employedUntil)
  );
}

/** `Array.map` that keeps the type of a non-empty list. */
export function mapTerms<Term, Result>(
  [firstTerm, ...laterTerms]: readonly [Term, ...Term[]],
  convertTerm: (term: Term) => Result,
): [Result, ...Result[]] {
  return [convertTerm(firstTerm), ...laterTerms.map(convertTerm)];
}
