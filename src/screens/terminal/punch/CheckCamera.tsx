import { useEffect, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text/Text';
import { useServices } from '../../../hooks/useRuntime';
import type { CameraHandle } from '../../../services/camera/camera';
import { useColors } from '../../../themes/theme-context';
import { radius } from '../../../themes/tokens';
import { useTerminalLayout } from '../useTerminalLayout';

/** Shows people that they are photographed. The camera is open only while this is mounted. */
export function CheckCamera({ ref }: { ref: Ref<CameraHandle> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { CameraPreview, nfc } = useServices();
  const size = useTerminalLayout().scaleSize(104);

  // An open camera disables NFC on many devices.
  useEffect(() => () => void nfc.restartReading(), [nfc]);

  return (
    <View
      accessible
      aria-label={t('terminal.punch.photo')}
      style={[styles.frame, { width: size, height: size, borderColor: colors.primary }]}
    >
      <CameraPreview ref={ref} style={StyleSheet.absoluteFill} />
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
