import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { getYear } from '@tapsheet/core/timesheet/local-time';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeInterruptionType,
  describeRecord,
  findInterruptionType,
} from '../../../components/attendance/record-appearance';
import { IconBadge } from '../../../components/lists/IconBadge';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../themes/tokens';
import { getRequestDates } from './request-dates';

/** The request's day or days, with the year unless it is the current one. */
function useDateText(request: ApprovalRequest): string {
  const { formatDateRange, formatWeekdayDate } = useFormatters();
  const { timezone } = useSession().company;
  const today = useToday();
  const { startDate, endDate } = getRequestDates(request, timezone);
  const text =
    startDate === endDate ? formatWeekdayDate(endDate) : formatDateRange(startDate, endDate);
  const year = getYear(endDate);
  return year === getYear(today) ? text : `${text} ${year}`;
}

interface RequestSummaryProps {
  request: ApprovalRequest;
  interruptionTypes: InterruptionType[];
  badge?: ReactNode;
}

/** What a request asks for, and why. Put it in a `Card`. */
export function RequestSummary({
  request,
  interruptionTypes,
  badge,
}: RequestSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const dateText = useDateText(request);
  const type = findInterruptionType(interruptionTypes, request.interruptionTypeId);
  const { label, icon, tone } =
    request.kind === 'absence'
      ? describeInterruptionType(t, type)
      : describeRecord(t, request, interruptionTypes);

  function getTitle(): string {
    if (request.kind === 'correction') {
      const record = `${label} ${formatTime(request.at)}`;
      return request.deleted ? t('supervision.request.deletionOf', { record }) : record;
    }
    return request.isHalfDay ? t('supervision.request.halfDayOf', { name: label }) : label;
  }

  return (
    <>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} size={40} />
        <View accessible style={styles.texts}>
          <Text variant="subtitle">{getTitle()}</Text>
          <Text tone="neutral">{dateText}</Text>
        </View>
        {badge}
      </View>
      {request.reason !== label && (
        <Text tone="neutral">{t('supervision.request.quote', { text: request.reason })}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
