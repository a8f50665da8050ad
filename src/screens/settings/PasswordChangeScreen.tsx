import { passwordChangeSchema, type PasswordChange } from '@tapsheet/core/api/auth';
import { MIN_PASSWORD_LENGTH } from '@tapsheet/core/model/user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { showSuccessToast } from '../../components/feedback/toasts';
import { FormTextField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { useSession, useUser } from '../../hooks/useSession';
import { useAppDispatch } from '../../redux/hooks';
import { changePassword } from '../../redux/session-thunks';
import { SignOutSheet } from './SignOutSheet';

const formSchema = passwordChangeSchema
  .extend({ repeatedPassword: z.string() })
  .refine(values => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    error: 'settings.password.mismatch',
  });

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useSession();
  const isTemporary = useUser().mustChangePassword;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const form = useZodForm(formSchema, {
    currentPassword: '',
    newPassword: '',
    repeatedPassword: '',
  });

  async function submitPassword({ currentPassword, newPassword }: PasswordChange): Promise<void> {
    await dispatch(changePassword(session, { currentPassword, newPassword }));
    showSuccessToast(t('settings.password.changed'));
  }

  return (
    <FormScreen
      title={t(isTemporary ? 'settings.password.temporaryTitle' : 'settings.password.title')}
      form={form}
      onSubmit={submitPassword}
      fieldByErrorCode={{ wrongPassword: 'currentPassword', passwordUnchanged: 'newPassword' }}
    >
      <Notice
        message={t(isTemporary ? 'settings.password.temporaryNotice' : 'settings.password.notice', {
          length: MIN_PASSWORD_LENGTH,
        })}
      />
      <FormTextField
        form={form}
        name="currentPassword"
        label={t(isTemporary ? 'settings.password.temporary' : 'settings.password.current')}
        icon={Lock}
        autoComplete="current-password"
        isSecret
      />
      <FormTextField
        form={form}
        name="newPassword"
        label={t('settings.password.new')}
        icon={KeyRound}
        autoComplete="new-password"
        isSecret
      />
      <FormTextField
        form={form}
        name="repeatedPassword"
        label={t('settings.password.repeated')}
        icon={KeyRound}
        autoComplete="new-password"
        isSecret
      />
      {isTemporary && (
        <Button
          label={t('settings.signOut')}
          variant="plain"
          isCompact
          onPress={() => setIsConfirmingSignOut(true)}
        />
      )}
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </FormScreen>
  );
}
