import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStat, type Stat } from '../../components/layout/StatRow';
import { Text } from '../../components/text/Text';
import type { Tone } from '../../themes/colors';

const SEPARATOR_WIDTH = 10;

export interface TextPart {
  text: string;
  tone?: Tone;
}

export function toTextPart(stat: Stat): TextPart {
  return { text: formatStat(stat), tone: stat.tone };
}

/** A caption of several parts, each in its own colour. Renders nothing without parts. */
export function TextParts({ parts }: { parts: TextPart[] }): ReactElement | null {
  if (parts.length === 0) {
    return null;
  }
  return (
    <View style={styles.clip}>
      <View style={styles.parts}>
        {parts.map(({ text, tone = 'neutral' }, index) => (
          <View key={index} style={styles.part}>
            <Text
              aria-hidden
              variant="caption"
              tone="neutral"
              align="center"
              style={styles.separator}
            >
              ·
            </Text>
            <Text variant="caption" tone={tone} style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every part starts with a separator, and the negative margin clips the first of each line.
  clip: { overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  part: { maxWidth: '100%', flexDirection: 'row' },
  separator: { width: SEPARATOR_WIDTH },
  text: { flexShrink: 1 },
});
