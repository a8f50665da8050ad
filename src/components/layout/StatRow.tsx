import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { spacing } from '../../themes/tokens';
import { Text } from '../text/Text';

export interface Stat {
  label: string;
  value: string;
  tone?: Tone;
}

export function formatStat({ label, value }: Stat): string {
  return `${label} ${value}`;
}

/** Labelled figures in a row that wraps when they do not fit. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible aria-label={formatStat({ label, value })} style={styles.stat}>
          <Text variant="caption" tone="neutral">
            {label}
          </Text>
          <Text variant="subtitle" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1 },
});
