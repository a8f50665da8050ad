import {
  getDefaultEmployedFrom,
  getDefaultTermValues,
} from '@tapsheet/core/use-cases/employees/employee-changes';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSection } from '../../../components/forms/FormSection';
import { useZodForm } from '../../../components/forms/useZodForm';
import { useToday } from '../../../hooks/useNow';
import { useIsDemo, useSession } from '../../../hooks/useSession';
import { useCreateEmployeeMutation } from '../../../redux/api/employee-endpoints';
import { getEmptyAccountValues } from '../accounts/account-form-schema';
import { AccountFields } from '../accounts/AccountFields';
import { newEmployeeFormSchema } from './employee-form-schema';
import { EmployeeFields } from './EmployeeFields';

export function NewEmployeeForm({ centreId = '' }: { centreId?: string }): ReactElement {
  const { t } = useTranslation();
  const { company } = useSession();
  const isDemo = useIsDemo();
  const today = useToday();
  const [createEmployee] = useCreateEmployeeMutation();
  const defaultTerm = getDefaultTermValues(company);
  const form = useZodForm(newEmployeeFormSchema, {
    name: '',
    personalNo: '',
    employedFrom: getDefaultEmployedFrom(company, today),
    employedUntil: null,
    term: {
      ...defaultTerm,
      centreId,
      hourlyRate: '',
      dailyFundHours: String(defaultTerm.dailyFundHours),
    },
    account: { ...getEmptyAccountValues(isDemo), role: null },
  });

  async function saveEmployee({
    term,
    account,
    ...fields
  }: z.output<typeof newEmployeeFormSchema>): Promise<void> {
    await createEmployee({
      ...fields,
      ...term,
      account: account.role ? { ...account, password: account.password ?? '' } : undefined,
    }).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormScreen
      title={t('people.employee.newTitle')}
      form={form}
      onSubmit={saveEmployee}
      fieldByErrorCode={{
        personalNoInUse: 'personalNo',
        emailInUse: 'account.email',
        invalidDateRange: 'employedUntil',
      }}
    >
      <FormProvider {...form}>
        <EmployeeFields />
        <FormSection title={t('people.accounts.section')}>
          <AccountFields isSignInOptional />
        </FormSection>
      </FormProvider>
    </FormScreen>
  );
}
