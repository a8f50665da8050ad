import { passwordResetSchema } from '@tapsheet/core/api/users';
import type { User } from '@tapsheet/core/model/user';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUser } from '../../../hooks/useSession';
import { useUpdateUserMutation } from '../../../redux/api/user-endpoints';
import { TemporaryPasswordField } from './TemporaryPasswordField';

const formSchema = passwordResetSchema.pick({ password: true });

function ResetPasswordSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const form = useZodForm(formSchema, { password: '' });

  async function submitTemporaryPassword({ password }: { password: string }): Promise<void> {
    await updateUser({ id: user.id, password }).unwrap();
    showSuccessToast(t('people.accounts.passwordReset'));
  }

  return (
    <FormSheet
      title={t('people.accounts.resetPassword')}
      form={form}
      submitLabel={t('people.accounts.resetPassword')}
      onSubmit={submitTemporaryPassword}
      onClose={onClose}
    >
      <Text tone="neutral">{t('people.accounts.resetPasswordMessage', { email: user.email })}</Text>
      <FormField form={form} name="password">
        {field => <TemporaryPasswordField {...field} />}
      </FormField>
    </FormSheet>
  );
}

/** Resets another user's password, or leads to the change of one's own. */
export function PasswordRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwnAccount = useUser().id === user.id;
  const [isResetting, setIsResetting] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t(`people.accounts.${isOwnAccount ? 'changeOwnPassword' : 'resetPassword'}`)}
          subtitle={user.mustChangePassword ? t('people.accounts.hasTemporaryPassword') : undefined}
          subtitleTone="warning"
          onPress={() =>
            isOwnAccount ? navigation.navigate('PasswordChange') : setIsResetting(true)
          }
        />
      </RowGroup>
      {isResetting && <ResetPasswordSheet user={user} onClose={() => setIsResetting(false)} />}
    </>
  );
}
