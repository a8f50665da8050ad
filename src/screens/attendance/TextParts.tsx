import { Fragment, type ReactElement } from 'react';
import type { Stat } from '../../components/layout/StatRow';
import { Text } from '../../components/text/Text';
import type { Tone } from '../../themes/colors';

export interface TextPart {
  text: string;
  tone?: Tone;
}

/** Joins with no-break spaces, so that the part wraps as a whole. */
export function toTextPart({ label, value, tone }: Stat): TextPart {
  return { text: `${label} ${value}`.replaceAll(' ', '\u00A0'), tone };
}

/** A caption of several parts, each in its own colour. Renders nothing without parts. */
export function TextParts({ parts }: { parts: TextPart[] }): ReactElement | null {
  if (parts.length === 0) {
    return null;
  }
  return (
    <Text variant="caption" tone="neutral">
      {parts.map(({ text, tone = 'neutral' }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <Text variant="caption" tone={tone}>
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
