import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonProps } from '../../../components/buttons/Button';
import { useColors } from '../../../themes/theme-context';
import { radius, spacing } from '../../../themes/tokens';
import { TerminalButton } from '../TerminalButton';
import { useTerminalLayout } from '../useTerminalLayout';

interface PunchFooterProps {
  buttons: ButtonProps[];
  countdown: ReactElement;
}

export function PunchFooter({ buttons, countdown }: PunchFooterProps): ReactElement {
  const colors = useColors();
  const { isLandscape } = useTerminalLayout();
  return (
    <View style={isLandscape ? styles.landscapeFooter : styles.portraitFooter}>
      <View style={styles.buttons}>
        {buttons.map(button => (
          <TerminalButton key={button.label} {...button} style={!isLandscape && styles.fill} />
        ))}
      </View>
      <View style={[styles.track, isLandscape && styles.fill, { backgroundColor: colors.border }]}>
        {countdown}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscapeFooter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  portraitFooter: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  track: { borderRadius: radius.pill, overflow: 'hidden' },
});
