import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { Tone } from '../../themes/colors';
import { spacing } from '../../themes/tokens';
import { Button, type ButtonProps } from '../buttons/Button';
import { IconBadge } from '../lists/IconBadge';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The action that fills the list or recovers from the error. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  return (
    <View style={styles.container}>
      {!isCompactHeight && <IconBadge icon={icon} tone={tone} size={72} />}
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text tone="neutral" align="center" textBreakStrategy="balanced">
          {message}
        </Text>
      </View>
      {action && <Button isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { maxWidth: 360, gap: spacing.xs },
});
