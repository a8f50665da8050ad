import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../components/text/Text';
import { terminalTypography } from '../../themes/terminal-typography';
import { useTerminalLayout } from './useTerminalLayout';

const LINE_HEIGHT_RATIO = 1.28;

interface TerminalTextProps extends Omit<TextProps, 'variant'> {
  variant: keyof typeof terminalTypography;
}

/** Text that is read from a distance, so it grows with the window. */
export function TerminalText({ variant, style, ...props }: TerminalTextProps): ReactElement {
  const { scaleSize } = useTerminalLayout();
  const type = terminalTypography[variant];
  const fontSize = Math.max(scaleSize(type.fontSize), type.minFontSize);
  return (
    <Text
      weight={type.weight}
      maxFontSizeMultiplier={type.maxFontScale}
      style={[{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }, style]}
      {...props}
    />
  );
}
