import { useEffect, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckPhotoPreview } from '../../../components/punch/CheckPhotoPreview';
import { Text } from '../../../components/text/Text';
import { useServices } from '../../../hooks/useRuntime';
import type { CameraHandle } from '../../../services/camera/camera';
import { useColors } from '../../../themes/theme-context';
import { radius } from '../../../themes/tokens';
import { useTerminalLayout } from '../useTerminalLayout';

const MIN_SIZE = 64;

/** Shows people that they are photographed. The camera is open only while this is mounted. */
export function CheckCamera({ ref }: { ref: Ref<CameraHandle> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { nfc } = useServices();
  const size = Math.max(useTerminalLayout().scaleSize(88), MIN_SIZE);

  // An open camera disables NFC on many devices.
  useEffect(() => () => void nfc.restartReading(), [nfc]);

  return (
    <View
      accessible
      aria-label={t('terminal.punch.photo')}
      style={[styles.frame, { width: size, height: size, borderColor: colors.primary }]}
    >
      <CheckPhotoPreview ref={ref} />
      <Text
        variant="caption"
        weight="medium"
        align="center"
        allowFontScaling={false}
        style={{ backgroundColor: colors.primary, color: colors.onPrimary }}
      >
        {t('terminal.punch.photoCaption')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
