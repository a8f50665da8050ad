import type { PresenceItem } from '@tapsheet/core/api/presence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/layout/Card';
import {
  countPresenceStatus,
  PRESENCE_STATUSES,
  TONE_BY_PRESENCE_STATUS,
  type PresenceStatus,
} from '../../../components/supervision/presence-status';
import { Text } from '../../../components/text/Text';
import { useColors } from '../../../themes/theme-context';
import { radius, spacing } from '../../../themes/tokens';

interface PresenceStatusFilterProps {
  items: PresenceItem[];
  value: PresenceStatus | null;
  onChange: (status: PresenceStatus | null) => void;
}

/** The count of each status. A press selects that status, and a second press clears it. */
export function PresenceStatusFilter({
  items,
  value,
  onChange,
}: PresenceStatusFilterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card isFlush style={styles.row}>
      {PRESENCE_STATUSES.map(status => {
        const label = t(`supervision.presence.statuses.${status}`);
        const count = countPresenceStatus(items, status);
        const tone = TONE_BY_PRESENCE_STATUS[status];
        const isSelected = status === value;
        const selectedStyle = {
          backgroundColor: colors.toneTint[tone],
          borderColor: colors.toneText[tone],
        };
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isSelected}
            label={`${label}, ${count}`}
            onPress={() => onChange(isSelected ? null : status)}
            style={[styles.option, isSelected ? selectedStyle : { borderColor: colors.surface }]}
          >
            <Text variant="title" tone={status === 'out' ? undefined : tone}>
              {count}
            </Text>
            <Text variant="caption" tone={isSelected ? undefined : 'neutral'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  option: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card - spacing.xs,
  },
});
