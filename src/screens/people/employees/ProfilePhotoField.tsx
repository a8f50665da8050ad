import type { EmployeeView } from '@tapsheet/core/api/employees';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Avatar } from '../../../components/lists/Avatar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useRuntime';
import { useSaveProfilePhotoMutation } from '../../../redux/api/employee-endpoints';
import { spacing } from '../../../themes/tokens';

/** Saves a chosen photo at once, apart from the form around it. */
export function ProfilePhotoField({ employee }: { employee: EmployeeView }): ReactElement {
  const { id, name, photoRef } = employee;
  const { t } = useTranslation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const [saveProfilePhoto] = useSaveProfilePhotoMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const upload = useAsyncAction(async () => {
    const file = await files.pickProfilePhoto();
    if (file) {
      await saveProfilePhoto({ id, file }).unwrap();
    }
  });
  return (
    <>
      <View style={styles.row}>
        <Avatar name={name} photoRef={photoRef} size={80} />
        <Button
          label={t(photoRef ? 'people.employee.changePhoto' : 'people.employee.addPhoto')}
          icon={ImagePlus}
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          isLoading={upload.isRunning}
          onPress={upload.runAction}
          style={styles.button}
        />
        {photoRef && (
          <IconButton
            icon={Trash}
            label={t('people.employee.removePhoto')}
            tone="neutral"
            isDisabled={!isOnline}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </View>
      <ErrorNotice error={upload.error} />
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('people.employee.removePhotoTitle')}
          message={t('people.employee.removePhotoMessage')}
          confirmLabel={t('people.employee.removePhoto')}
          isDestructive
          onConfirm={() => saveProfilePhoto({ id, file: null }).unwrap()}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { flexShrink: 1 },
});
