import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius } from '../../themes/tokens';

/** `start` and `end` are in the unit of the bar's `max`. */
export interface BarSegment {
  start: number;
  end: number;
  tone: Tone;
}

interface SegmentBarProps {
  segments: readonly BarSegment[];
  /** The value at the left edge. */
  min?: number;
  /** The value at the right edge. */
  max: number;
}

/** Lays amounts end to end, as in a progress bar. */
export function stackSegments(
  amounts: readonly { length: number; tone: Tone }[],
  origin = 0,
): BarSegment[] {
  let end = origin;
  return amounts.map(({ length, tone }) => {
    end += length;
    return { start: end - length, end, tone };
  });
}

/** A track with coloured spans. It is decorative, so the text beside it must state the figures. */
export function SegmentBar({ segments, min = 0, max }: SegmentBarProps): ReactElement {
  const colors = useColors();
  const toPercent = (value: number): number => clamp((value - min) / (max - min), 0, 1) * 100;
  const visibleSegments = segments.filter(({ start, end }) => toPercent(start) < toPercent(end));
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      {visibleSegments.map(({ start, end, tone }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              left: `${toPercent(start)}%`,
              right: `${100 - toPercent(end)}%`,
              backgroundColor: colors.toneFill[tone],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, marginRight: 1 },
});
