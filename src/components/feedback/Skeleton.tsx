import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../../themes/theme-context';
import { radius, spacing } from '../../themes/tokens';
import { Card } from '../layout/Card';
import { Columns } from '../layout/Columns';
import { RowGroup } from '../lists/RowGroup';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** The heights of the first cards, which a tablet shows in a column of their own. */
  summaryHeights?: number[];
  /** The heights of the cards above the rows. */
  cardHeights?: number[];
  rowCount?: number;
}

function PlaceholderLines(): ReactElement {
  const fill = { backgroundColor: useColors().border };
  return (
    <View style={styles.lines}>
      <View style={[styles.titleLine, fill]} />
      <View style={[styles.subtitleLine, fill]} />
    </View>
  );
}

function PlaceholderCards({ heights }: { heights: number[] }): ReactElement[] {
  return heights.map((height, index) => (
    <Card key={index} style={{ height }}>
      <PlaceholderLines />
    </Card>
  ));
}

export function Skeleton({
  summaryHeights,
  cardHeights = [],
  rowCount = 6,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().border };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      <Columns>
        {summaryHeights && <PlaceholderCards heights={summaryHeights} />}
        <>
          <PlaceholderCards heights={cardHeights} />
          <RowGroup>
            {range(rowCount).map(index => (
              <View key={index} style={styles.row}>
                <View style={[styles.circle, fill]} />
                <PlaceholderLines />
              </View>
            ))}
          </RowGroup>
        </>
      </Columns>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  circle: { width: 40, height: 40, borderRadius: radius.pill },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '55%', height: 12, borderRadius: radius.pill },
  subtitleLine: { width: '35%', height: 10, borderRadius: radius.pill },
});
