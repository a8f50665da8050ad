import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { sizes } from '../../themes/tokens';

export function TerminalButton({ style, ...props }: ButtonProps): ReactElement {
  return <Button variant="secondary" style={[styles.button, style]} {...props} />;
}

const styles = StyleSheet.create({
  button: { minWidth: 152, minHeight: sizes.terminalTouchTarget },
});
