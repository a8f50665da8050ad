import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, FormTextField } from '../../../components/forms/FormField';
import { FormSection } from '../../../components/forms/FormSection';
import { DateField } from '../../../components/inputs/DateField';
import { Columns } from '../../../components/layout/Columns';
import type { EmployeeFormInput } from './employee-form-schema';
import { TermFields } from './TermFields';

function EmploymentDateField({ name }: { name: 'employedFrom' | 'employedUntil' }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EmployeeFormInput>();
  return (
    <FormField form={form} name={name}>
      {field => (
        <DateField
          label={t(`people.employee.${name}`)}
          placeholder={t(`people.employee.${name}Placeholder`)}
          onClear={() => field.onChange(null)}
          {...field}
        />
      )}
    </FormField>
  );
}

/** Edits the `EmployeeFormInput` of the enclosing `FormProvider`. */
export function EmployeeFields({ validFromField }: { validFromField?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EmployeeFormInput>();
  return (
    <>
      <Columns>
        <FormTextField
          form={form}
          name="name"
          label={t('people.employee.name')}
          icon={User}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="personalNo"
          label={t('people.employee.personalNo')}
          hint={t('people.employee.personalNoHint')}
          icon={Hash}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <FormSection title={t('people.terms.title')}>
        {validFromField}
        <TermFields />
      </FormSection>
      <FormSection title={t('people.employee.employment')}>
        <Columns>
          <EmploymentDateField name="employedFrom" />
          <EmploymentDateField name="employedUntil" />
        </Columns>
      </FormSection>
    </>
  );
}
