import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkColors, lightColors } from '../../themes/colors';
import { ThemeContext, useColors } from '../../themes/theme-context';
import { radius, sizes, spacing } from '../../themes/tokens';
import { FLOATING_BUTTON_CLEARANCE } from '../buttons/FloatingButton';
import { IconBadge } from '../lists/IconBadge';
import { Text } from '../text/Text';

function Toast({ message }: MessageComponentProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  return (
    <View style={[styles.container, { bottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }]}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.surface }]}>
        <IconBadge
          icon={isError ? TriangleAlert : Check}
          tone={isError ? 'danger' : 'success'}
          size={32}
        />
        <Text weight="medium" style={styles.message}>
          {message.message}
        </Text>
      </View>
    </View>
  );
}

/** A toast uses the opposite theme, so that it stands out from the cards below it. */
export function ToastHost(): ReactElement {
  const inverseColors = useColors().isDark ? lightColors : darkColors;
  return (
    <ThemeContext value={inverseColors}>
      <FlashMessage position="bottom" MessageComponent={Toast} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // Positioned out of its parent's layout, so that the buttons below stay pressable.
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.formMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.sheet,
    elevation: 6,
  },
  message: { flexShrink: 1 },
});
