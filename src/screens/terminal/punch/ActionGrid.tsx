import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getActionKey } from '../../../components/punch/punch-appearance';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { spacing } from '../../../themes/tokens';
import { useTerminalLayout } from '../useTerminalLayout';
import { ActionTile, PrimaryActionTile } from './ActionTiles';

const MAX_FULL_SIZE_ROW_COUNT = 2;

interface ActionGridProps {
  primaryAction?: PunchAction;
  actions: PunchAction[];
  onSelect: (action: PunchAction) => void;
}

/** The primary action stays in view; the others fill the remaining space and scroll beyond it. */
export function ActionGrid({ primaryAction, actions, onSelect }: ActionGridProps): ReactElement {
  const { isLandscape, scaleSize } = useTerminalLayout();
  const tabletColumnCount = isLandscape && !primaryAction ? 4 : 3;
  const rows = chunk(actions, useIsTablet() ? tabletColumnCount : 2);
  const isCompact = rows.length > MAX_FULL_SIZE_ROW_COUNT;
  const gap = isCompact ? spacing.sm : scaleSize(spacing.lg);
  return (
    <View style={[styles.fill, isLandscape && styles.row, { gap }]}>
      {primaryAction && (
        <View style={isLandscape || rows.length === 0 ? styles.primary : styles.stackedPrimary}>
          <PrimaryActionTile action={primaryAction} onPress={onSelect} />
        </View>
      )}
      {rows.length > 0 && (
        <View style={isCompact && isLandscape ? styles.wideSecondary : styles.secondary}>
          <ScrollView persistentScrollbar contentContainerStyle={[styles.growing, { gap }]}>
            {rows.map((row, rowIndex) => (
              <View key={rowIndex} style={[styles.row, styles.growing, { gap }]}>
                {row.map(action => (
                  <View key={getActionKey(action)} style={styles.fill}>
                    <ActionTile action={action} isCompact={isCompact} onPress={onSelect} />
                  </View>
                ))}
              </View>
            ))}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  primary: { flex: 5 },
  // Not `flex`: unlike CSS, Yoga would add the flex share on top of `minHeight`.
  stackedPrimary: { height: '34%', minHeight: 104 },
  secondary: { flex: 9 },
  wideSecondary: { flex: 14 },
});
