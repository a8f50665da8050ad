import type { User } from '@tapsheet/core/model/user';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDeleteUserMutation } from '../../../redux/api/user-endpoints';

interface RemoveAccountButtonProps {
  user: User;
  onRemoved: () => void;
}

export function RemoveAccountButton({ user, onRemoved }: RemoveAccountButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [deleteUser] = useDeleteUserMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeAccount(): Promise<void> {
    await deleteUser(user.id).unwrap();
    showSuccessToast(t('people.accounts.removed'));
    onRemoved();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('people.accounts.remove')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('people.accounts.removeTitle')}
          message={t('people.accounts.removeMessage', { name: user.name })}
          confirmLabel={t('people.accounts.remove')}
          isDestructive
          onConfirm={removeAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
