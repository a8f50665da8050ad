import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, FormTextField } from '../../../components/forms/FormField';
import { MultiSelectField, SelectField } from '../../../components/inputs/SelectField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { Option } from '../../../components/sheets/OptionSheet';
import { useCentreOptions } from '../../../hooks/useCentreOptions';
import type { AccountValues } from './account-form-schema';
import { TemporaryPasswordField } from './TemporaryPasswordField';

const ROLES = ['employee', 'supervisor', 'admin'] as const;

function useRoleOptions(isSignInOptional: boolean): Option<AccountValues['role']>[] {
  const { t } = useTranslation();
  const options = ROLES.map(role => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`people.accounts.roleDescriptions.${role}`),
  }));
  const noSignInOption = {
    value: null,
    label: t('people.accounts.noSignIn'),
    description: t('people.accounts.noSignInDescription'),
  };
  return isSignInOptional ? [noSignInOption, ...options] : options;
}

function SupervisorFields({ centreIds }: { centreIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ account: AccountValues }>();
  const centreOptions = useCentreOptions(centreIds);
  return (
    <>
      <FormField form={form} name="account.centreIds">
        {field => (
          <MultiSelectField
            label={t('people.accounts.centres')}
            icon={Building}
            options={centreOptions}
            {...field}
          />
        )}
      </FormField>
      <RowGroup>
        <FormField form={form} name="account.canEdit">
          {field => (
            <SwitchRow
              label={t('people.accounts.canEdit')}
              hint={t('people.accounts.canEditHint')}
              {...field}
            />
          )}
        </FormField>
      </RowGroup>
    </>
  );
}

/** Edits the `account` field of the enclosing `FormProvider`. */
export function AccountFields({
  isSignInOptional = false,
}: {
  isSignInOptional?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ account: AccountValues }>();
  const { role, password, centreIds } = useWatch({ control: form.control, name: 'account' });
  const roleOptions = useRoleOptions(isSignInOptional);
  return (
    <>
      <FormField form={form} name="account.role">
        {field => (
          <SelectField
            label={t('people.accounts.role')}
            hint={roleOptions.find(option => option.value === role)?.description}
            icon={ShieldCheck}
            options={roleOptions}
            {...field}
          />
        )}
      </FormField>
      {role === 'supervisor' && <SupervisorFields centreIds={centreIds} />}
      {role !== null && (
        <FormTextField
          form={form}
          name="account.email"
          label={t('people.accounts.email')}
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {role !== null && password !== undefined && (
        <FormField form={form} name="account.password">
          {field => <TemporaryPasswordField {...field} />}
        </FormField>
      )}
    </>
  );
}
