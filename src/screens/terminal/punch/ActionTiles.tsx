import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { Touchable } from '../../../components/buttons/Touchable';
import { IconBadge } from '../../../components/lists/IconBadge';
import { getPrimaryActionColors } from '../../../components/punch/punch-appearance';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useCachedCatalogs } from '../../../hooks/useSync';
import { useColors } from '../../../themes/theme-context';
import { radius, sizes, spacing } from '../../../themes/tokens';
import { TerminalText } from '../TerminalText';
import { useTerminalLayout } from '../useTerminalLayout';

interface TileProps {
  action: PunchAction;
  onPress: (action: PunchAction) => void;
}

export function PrimaryActionTile({ action, onPress }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { scaleSize } = useTerminalLayout();
  const isCompactHeight = useIsCompactHeight();
  const { label, icon: Icon } = describeRecord(t, action, useCachedCatalogs().interruptionTypes);
  const { backgroundColor, color } = getPrimaryActionColors(useColors(), action);
  return (
    <Touchable
      label={label}
      onPress={() => onPress(action)}
      style={[styles.tile, { backgroundColor, borderRadius: scaleSize(radius.sheet) }]}
    >
      <Icon size={scaleSize(isCompactHeight ? 48 : 80)} color={color} strokeWidth={1.6} />
      <TerminalText variant="heading" align="center" style={{ color }}>
        {label}
      </TerminalText>
    </Touchable>
  );
}

/** A compact tile sets its icon beside the label. */
export function ActionTile({
  action,
  isCompact,
  onPress,
}: TileProps & { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { scaleSize } = useTerminalLayout();
  const { label, icon, tone } = describeRecord(t, action, useCachedCatalogs().interruptionTypes);
  return (
    <Touchable
      label={label}
      onPress={() => onPress(action)}
      style={[
        styles.tile,
        { backgroundColor: colors.surface, borderRadius: scaleSize(radius.sheet) },
        isCompact && styles.compactTile,
      ]}
    >
      <IconBadge icon={icon} tone={tone} size={isCompact ? 40 : scaleSize(64)} />
      <TerminalText
        variant={isCompact ? 'compactLabel' : 'label'}
        align={isCompact ? undefined : 'center'}
        numberOfLines={3}
        style={styles.label}
      >
        {label}
      </TerminalText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.terminalTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  compactTile: { flexDirection: 'row', justifyContent: 'flex-start', borderRadius: radius.card },
  label: { flexShrink: 1 },
});
