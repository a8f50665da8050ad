import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, FormTextField } from '../../../components/forms/FormField';
import { SelectField } from '../../../components/inputs/SelectField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { Columns } from '../../../components/layout/Columns';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useCentreOptions } from '../../../hooks/useCentreOptions';
import { useFormatters } from '../../../hooks/useFormatters';
import { employeeFormSchema, type EmployeeFormInput } from './employee-form-schema';
import { WeekdayField } from './WeekdayField';

const dailyFundSchema = employeeFormSchema.shape.term.shape.dailyFundHours;

/** Edits the `term` field of the enclosing `FormProvider`. */
export function TermFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const form = useFormContext<EmployeeFormInput>();
  const term = useWatch({ control: form.control, name: 'term' });
  const centreOptions = useCentreOptions([term.centreId]);
  // The hint shows that "7,30" means 7:18 and not 7:30.
  const fundHours = dailyFundSchema.safeParse(term.dailyFundHours).data ?? 0;
  return (
    <>
      <FormField form={form} name="term.centreId">
        {field => (
          <SelectField
            label={t('common.centre')}
            icon={Building}
            options={centreOptions}
            {...field}
          />
        )}
      </FormField>
      <Columns>
        <FormTextField
          form={form}
          name="term.hourlyRate"
          label={t('people.terms.hourlyRate')}
          icon={Banknote}
          unit={t('people.terms.currency')}
          inputMode="decimal"
        />
        <FormTextField
          form={form}
          name="term.dailyFundHours"
          label={t('people.terms.dailyFund')}
          hint={t('people.terms.perDay', { duration: formatDuration(fundHours) })}
          icon={Clock}
          unit={t('people.terms.hourUnit')}
          inputMode="decimal"
        />
      </Columns>
      <FormField form={form} name="term.workWeekdays">
        {field => <WeekdayField {...field} />}
      </FormField>
      <RowGroup>
        <FormField form={form} name="term.hasOvernightShifts">
          {field => (
            <SwitchRow
              label={t('people.terms.overnightShifts')}
              hint={t('people.terms.overnightShiftsHint')}
              {...field}
            />
          )}
        </FormField>
        <FormField form={form} name="term.hasAutomaticBreak">
          {field => (
            <SwitchRow
              label={t('people.terms.automaticBreak')}
              hint={t('people.terms.automaticBreakHint')}
              {...field}
            />
          )}
        </FormField>
      </RowGroup>
    </>
  );
}
