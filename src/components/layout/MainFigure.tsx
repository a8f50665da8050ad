import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../themes/theme-context';
import { spacing } from '../../themes/tokens';
import { Text } from '../text/Text';
import type { Stat } from './StatRow';

/** The largest figure of a card that opens its breakdown when pressed. */
export function MainFigure({ label, value, tone }: Stat): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      <View style={styles.captionRow}>
        <Text variant="caption" tone="neutral" style={styles.caption}>
          {label}
        </Text>
        <Text variant="caption" weight="medium" tone="success">
          {t('common.breakdown')}
        </Text>
        <ChevronRight size={16} color={colors.toneText.success} />
      </View>
      <Text
        variant="display"
        tone={tone === 'neutral' ? undefined : tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flex: 1 },
});
