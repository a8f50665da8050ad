import UserIcon from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showSuccessToast } from '../../components/feedback/toasts';
import { FormField, FormTextField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { SelectField } from '../../components/inputs/SelectField';
import { useEmployeeOptions } from '../../hooks/useEmployeeOptions';
import { useIsDemo } from '../../hooks/useSession';
import type { RouteParams, ScreenProps } from '../../navigation/route-params';
import { useCreateUserMutation, useUpdateUserMutation } from '../../redux/api/user-endpoints';
import { accountFormSchema, getEmptyAccountValues } from './accounts/account-form-schema';
import { AccountFields } from './accounts/AccountFields';
import { PasswordRow } from './accounts/PasswordRow';
import { RemoveAccountButton } from './accounts/RemoveAccountButton';

function getInitialValues(
  { user, employeeId }: RouteParams['AccountForm'],
  isDemo: boolean,
): z.input<typeof accountFormSchema> {
  if (!user) {
    return {
      employeeId: employeeId ?? null,
      name: '',
      account: { ...getEmptyAccountValues(isDemo), role: employeeId ? 'employee' : 'supervisor' },
    };
  }
  const { name, role, email, centreIds, canEdit } = user;
  return {
    employeeId: user.employeeId,
    name: name === email ? '' : name,
    account: { role, email, centreIds, canEdit },
  };
}

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>): ReactElement {
  const { user } = route.params;
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const [createUser] = useCreateUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useZodForm(accountFormSchema, getInitialValues(route.params, isDemo));
  const hasEmployee = useWatch({ control: form.control, name: 'employeeId' }) !== null;
  const employeeOptions = [
    { value: null, label: t('people.accounts.noEmployee') },
    ...useEmployeeOptions(),
  ];

  async function saveAccount({
    account,
    ...identity
  }: z.output<typeof accountFormSchema>): Promise<void> {
    const request = user
      ? updateUser({ ...identity, ...account, id: user.id })
      : createUser({ ...identity, ...account, password: account.password ?? '' });
    await request.unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormScreen
      title={user?.name ?? t('people.accounts.newTitle')}
      actions={user && <RemoveAccountButton user={user} onRemoved={() => setIsRemoved(true)} />}
      form={form}
      onSubmit={saveAccount}
      fieldByErrorCode={{
        emailInUse: 'account.email',
        employeeHasUser: 'employeeId',
        lastAdministrator: 'account.role',
      }}
      isFinished={isRemoved}
    >
      {user && !isDemo && <PasswordRow user={user} />}
      <FormField form={form} name="employeeId">
        {field => (
          <SelectField
            label={t('people.accounts.employee')}
            icon={Users}
            options={employeeOptions}
            {...field}
          />
        )}
      </FormField>
      {!hasEmployee && (
        <FormTextField
          form={form}
          name="name"
          label={t('people.employee.name')}
          hint={t('people.accounts.nameHint')}
          icon={UserIcon}
          autoCapitalize="words"
        />
      )}
      <FormProvider {...form}>
        <AccountFields />
      </FormProvider>
    </FormScreen>
  );
}
