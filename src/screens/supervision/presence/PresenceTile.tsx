import type { PresenceItem } from '@tapsheet/core/api/presence';
import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { getIsoWeekday, getLocalDate, getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  describeInterruptionType,
  findInterruptionType,
} from '../../../components/attendance/record-appearance';
import { Touchable } from '../../../components/buttons/Touchable';
import { Avatar } from '../../../components/lists/Avatar';
import {
  getPresenceStatus,
  TONE_BY_PRESENCE_STATUS,
} from '../../../components/supervision/presence-status';
import { Text } from '../../../components/text/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { radius, spacing } from '../../../themes/tokens';

/** How long an absence lasts, or since when any other status holds. */
function useTimeText(item: PresenceItem, today: string): string | undefined {
  const { t } = useTranslation();
  const { formatDayMonth, formatTime, formatWeekday } = useFormatters();
  const { timezone } = useSession().company;
  const { absence, since } = item;
  if (absence && getPresenceStatus(item) === 'absent') {
    if (absence.isHalfDay) {
      return t('supervision.presence.halfDay');
    }
    return absence.endDate === today
      ? t('supervision.presence.wholeDay')
      : t('supervision.presence.until', { date: formatDayMonth(absence.endDate) });
  }
  if (since === null) {
    return undefined;
  }
  const date = getLocalDate(Date.parse(since), timezone);
  const time = formatTime(since);
  return date === today
    ? t('supervision.presence.since', { time })
    : t('supervision.presence.since', { time: `${formatWeekday(getIsoWeekday(date))} ${time}` });
}

interface PresenceTileProps {
  item: PresenceItem;
  today: string;
  interruptionTypes: InterruptionType[];
}

export function PresenceTile({ item, today, interruptionTypes }: PresenceTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeText = useTimeText(item, today);
  const { employeeId, name } = item;
  const status = getPresenceStatus(item);
  const tone = TONE_BY_PRESENCE_STATUS[status];
  const typeId = status === 'absent' ? item.absence?.interruptionTypeId : item.interruptionTypeId;
  const type = findInterruptionType(interruptionTypes, typeId);
  const statusText = type
    ? describeInterruptionType(t, type).label
    : t(`supervision.presence.statuses.${status}`);
  return (
    <Touchable
      label={compact([name, statusText, timeText]).join(', ')}
      onPress={() =>
        navigation.navigate('EmployeeMonth', { employeeId, month: getMonthOfDate(today) })
      }
      style={styles.tile}
    >
      <Avatar name={name} photoRef={item.photoRef} size={56} dotTone={tone} />
      <Text variant="caption" weight="medium" align="center" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" tone={tone} align="center" numberOfLines={2}>
        {statusText}
      </Text>
      {timeText !== undefined && (
        <Text variant="caption" tone="neutral" align="center">
          {timeText}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  name: { marginTop: spacing.sm, marginHorizontal: 2 },
});
