import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Text } from '../text/Text';
import { formatStat, type Stat } from './StatRow';

export function FigureLine({
  label,
  value,
  tone,
  isTotal,
}: Stat & { isTotal?: boolean }): ReactElement {
  const variant = isTotal ? 'subtitle' : 'body';
  return (
    <View accessible aria-label={formatStat({ label, value })} style={styles.line}>
      <Text variant={variant} tone={isTotal ? undefined : 'neutral'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} weight="medium" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
