import Camera from 'lucide-react-native/icons/camera';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { CheckPhotoPreview } from '../../components/punch/CheckPhotoPreview';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import type { CameraHandle } from '../../services/camera/camera';
import { useColors } from '../../themes/theme-context';
import { radius } from '../../themes/tokens';

interface PhotoSheetProps {
  isSaving: boolean;
  onSubmit: (takePhoto: CameraHandle['takePhoto'] | undefined) => void;
  onClose: () => void;
}

export function PhotoSheet({ isSaving, onSubmit, onClose }: PhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cameraRef = useRef<CameraHandle>(null);
  return (
    <Sheet
      title={t('terminal.punch.photo')}
      onClose={onClose}
      footer={
        <Button
          label={t('clock.photo.submit')}
          icon={Camera}
          isLoading={isSaving}
          onPress={() => onSubmit(cameraRef.current?.takePhoto)}
        />
      }
    >
      <View style={[styles.frame, { borderColor: colors.primary }]}>
        <CheckPhotoPreview ref={cameraRef} />
      </View>
      <Text tone="neutral" align="center">
        {t('clock.photo.hint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 240,
    height: 240,
    alignSelf: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
