import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import { sortBy } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeRecord,
  findInterruptionType,
  type Appearance,
} from '../../components/attendance/record-appearance';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { IconBadge } from '../../components/lists/IconBadge';
import { getActionKey } from '../../components/punch/punch-appearance';
import { Text } from '../../components/text/Text';
import { useCachedCatalogs } from '../../hooks/useSync';
import { useColors } from '../../themes/theme-context';
import { radius, spacing } from '../../themes/tokens';

const QUICK_ACTION_COUNT = 3;
const PREFERRED_CODES = ['BREAK', 'DOCTOR', 'HOLIDAY'];

function QuickTile({
  label,
  icon,
  tone,
  onPress,
}: Appearance & { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <IconBadge icon={icon} tone={tone} />
      <Text
        variant="caption"
        weight="medium"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface QuickActionsProps {
  actions: PunchAction[];
  /** Offered only under "More". */
  otherActions: PunchAction[];
  onSelect: (action: PunchAction) => void;
  onShowMore: (actions: PunchAction[]) => void;
}

export function QuickActions({
  actions,
  otherActions,
  onSelect,
  onShowMore,
}: QuickActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { interruptionTypes } = useCachedCatalogs();

  function getSortKey({ interruptionTypeId }: PunchAction): number {
    const code = findInterruptionType(interruptionTypes, interruptionTypeId)?.code;
    return code === undefined || PREFERRED_CODES.includes(code) ? 0 : 1;
  }

  const sortedActions = sortBy(actions, [getSortKey]);
  const moreActions = [...sortedActions.slice(QUICK_ACTION_COUNT), ...otherActions];
  if (actions.length === 0) {
    return otherActions.length === 0 ? null : (
      <Button
        label={t('terminal.punch.otherAction')}
        variant="secondary"
        isCompact
        onPress={() => onShowMore(otherActions)}
      />
    );
  }
  return (
    <View style={styles.row}>
      {sortedActions.slice(0, QUICK_ACTION_COUNT).map(action => (
        <QuickTile
          key={getActionKey(action)}
          {...describeRecord(t, action, interruptionTypes)}
          onPress={() => onSelect(action)}
        />
      ))}
      {moreActions.length > 0 && (
        <QuickTile
          label={t('clock.more')}
          icon={Ellipsis}
          tone="neutral"
          onPress={() => onShowMore(moreActions)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
});
