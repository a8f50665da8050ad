import { MIN_PASSWORD_LENGTH } from '@tapsheet/core/model/user';
import Dices from 'lucide-react-native/icons/dices';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextField } from '../../../components/inputs/TextField';
import { useServices } from '../../../hooks/useRuntime';

interface TemporaryPasswordFieldProps {
  value: string | undefined;
  onChange: (password: string) => void;
  error: string | undefined;
}

/** Groups the last 12 digits of a version 4 UUID, which are all random: `3f9a-c41d-77b2`. */
function toReadablePassword(uuid: string): string {
  return [uuid.slice(-12, -8), uuid.slice(-8, -4), uuid.slice(-4)].join('-');
}

/** The text is not masked, because the administrator has to pass it on. */
export function TemporaryPasswordField({
  value,
  onChange,
  error,
}: TemporaryPasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  return (
    <TextField
      label={t('people.accounts.password')}
      hint={t('people.accounts.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      error={error}
      icon={KeyRound}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="visible-password"
      trailingButton={
        <IconButton
          icon={Dices}
          label={t('people.accounts.generatePassword')}
          tone="success"
          onPress={() => onChange(toReadablePassword(createId()))}
        />
      }
    />
  );
}
