import { termValuesSchema, type TermValues } from '@tapsheet/core/api/employees';
import type { Formatters } from '@tapsheet/core/formatters';
import { employeeSchema } from '@tapsheet/core/model/employee';
import { dateSchema } from '@tapsheet/core/model/primitives';
import { z } from 'zod';
import { createDecimalTextSchema } from '../../../components/forms/decimal-text-schema';
import { accountValuesSchema } from '../accounts/account-form-schema';

const commonFormSchema = employeeSchema
  .pick({ name: true, personalNo: true, employedFrom: true, employedUntil: true })
  .extend({
    term: termValuesSchema.extend({
      centreId: z.string().min(1),
      hourlyRate: createDecimalTextSchema(termValuesSchema.shape.hourlyRate),
      dailyFundHours: createDecimalTextSchema(termValuesSchema.shape.dailyFundHours),
    }),
  });
/** The fields that the forms of a new and of an existing employee share. */
export type EmployeeFormInput = z.input<typeof commonFormSchema>;

export const newEmployeeFormSchema = commonFormSchema.extend({
  account: z.discriminatedUnion('role', [z.object({ role: z.null() }), accountValuesSchema]),
});

export const employeeFormSchema = commonFormSchema.extend({ validFrom: dateSchema });

export function toTermInput(
  term: TermValues,
  { formatDecimal }: Formatters,
): EmployeeFormInput['term'] {
  return {
    centreId: term.centreId,
    hourlyRate: formatDecimal(term.hourlyRate),
    dailyFundHours: formatDecimal(term.dailyFundHours),
    workWeekdays: term.workWeekdays,
    hasOvernightShifts: term.hasOvernightShifts,
    hasAutomaticBreak: term.hasAutomaticBreak,
  };
}
