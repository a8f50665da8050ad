import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../themes/tokens';
import { Button, type ButtonProps } from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + 2 * spacing.lg;

/** The main action of a list screen. Render it as the last child of `Screen`. */
export function FloatingButton(props: Omit<ButtonProps, 'style'>): ReactElement {
  return <Button icon={Plus} {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, elevation: 4 },
});
