import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { fontFamilies, typography } from '../../themes/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  /** Omit for the main text colour; `neutral` is the secondary one. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  tone,
  align,
  style,
  'aria-live': ariaLive,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      // React Native translates `aria-live` for a View, but ignores it on a Text.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      style={[
        styles.text,
        typography[variant],
        { color: tone ? colors.toneText[tone] : colors.text, textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
