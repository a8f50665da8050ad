import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../themes/theme-context';

export function DownloadSpinner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('files.share.preparing')}
      color={colors.toneText.success}
      style={style}
    />
  );
}
