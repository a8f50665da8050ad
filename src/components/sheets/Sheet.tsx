import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkSheetColors, lightColors } from '../../themes/colors';
import { ThemeContext, useColors } from '../../themes/theme-context';
import { radius, sizes, spacing } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { ScrollContent } from '../layout/ScrollContent';
import { Text } from '../text/Text';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 200;

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, the scrim and hardware Back. */
  onClose: () => void;
  footer?: ReactNode;
  /** Set when the children scroll by themselves, as a `CardList` does. */
  hasOwnScroll?: boolean;
}

function SheetPanel({ title, onClose, footer, hasOwnScroll, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));

  useEffect(() => {
    offset.value = withTiming(0, { duration: SLIDE_DURATION_MS });
  }, [offset]);

  return (
    <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Pressable
        accessible={false}
        aria-hidden
        onPress={onClose}
        style={[styles.fill, { minHeight: insets.top + spacing.lg }]}
      />
      <Animated.View
        style={[
          styles.panel,
          { backgroundColor: colors.background, paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} tone="neutral" onPress={onClose} />
        </View>
        {hasOwnScroll ? children : <ScrollContent>{children}</ScrollContent>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const colors = useColors().isDark ? darkSheetColors : lightColors;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <ThemeContext value={colors}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { backgroundColor: colors.scrim }]}
        >
          {/* A modal is a separate window. The screen's insets omit the status bar under a banner. */}
          <SafeAreaProvider>
            <SheetPanel {...props} />
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
