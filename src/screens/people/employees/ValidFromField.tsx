import { termValuesSchema } from '@tapsheet/core/api/employees';
import { getTermOnDate, type Employee } from '@tapsheet/core/model/employee';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField } from '../../../components/inputs/DateField';
import { useFormatters } from '../../../hooks/useFormatters';
import { toTermInput, type employeeFormSchema } from './employee-form-schema';

/** A new date also loads the values of that day into the term fields that were not edited. */
export function ValidFromField({ terms }: Pick<Employee, 'terms'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const form = useFormContext<z.input<typeof employeeFormSchema>>();
  const validFrom = useWatch({ control: form.control, name: 'validFrom' });

  function changeDate(date: string): void {
    const previousInput = toTermInput(getTermOnDate(terms, validFrom), formatters);
    const nextInput = toTermInput(getTermOnDate(terms, date), formatters);
    for (const field of termValuesSchema.keyof().options) {
      if (isEqual(form.getValues(`term.${field}`), previousInput[field])) {
        form.setValue(`term.${field}`, nextInput[field]);
      }
    }
    form.setValue('validFrom', date, { shouldDirty: true });
  }

  return (
    <DateField
      label={t('people.terms.validFrom')}
      hint={t('people.terms.validFromHint')}
      value={validFrom}
      onChange={changeDate}
    />
  );
}
