import type { InboxItem } from '@tapsheet/core/api/approvals';
import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Avatar } from '../../../components/lists/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { RequestEffectView } from '../../../components/supervision/RequestEffectView';
import { Text } from '../../../components/text/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNowMs } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { AbsentColleagues } from './AbsentColleagues';
import { DecisionButtons } from './DecisionButtons';
import { getRequestDates } from './request-dates';
import { RequestSummary } from './RequestSummary';

interface InboxCardProps {
  item: InboxItem;
  interruptionTypes: InterruptionType[];
  onReject: () => void;
}

export function InboxCard({ item, interruptionTypes, onReject }: InboxCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const { request, currentRecord, refusalCode } = item;
  const { employeeId } = request;
  const isDeletion = request.kind === 'correction' && request.deleted;
  const date = getRequestDates(request, useSession().company.timezone).startDate;
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar name={item.employeeName} photoRef={item.photoRef} />}
        title={item.employeeName}
        subtitle={formatAge(request.createdAt, nowMs)}
        onPress={() =>
          navigation.navigate('EmployeeMonth', { employeeId, month: getMonthOfDate(date), date })
        }
      />
      <Divider />
      <Card>
        <RequestSummary request={request} interruptionTypes={interruptionTypes} />
        {currentRecord && !isDeletion && (
          <Text variant="caption" tone="warning">
            {t('supervision.inbox.currentRecord', {
              label: describeRecord(t, currentRecord, interruptionTypes).label,
              time: formatDateTime(currentRecord.at),
            })}
          </Text>
        )}
        <RequestEffectView kind={request.kind} effect={item.effect} />
        {request.kind === 'absence' && <AbsentColleagues colleagues={item.absentColleagues} />}
        {refusalCode === null ? (
          <DecisionButtons requestId={request.id} onReject={onReject} />
        ) : (
          <Notice message={t(`supervision.inbox.refusals.${refusalCode}`)} />
        )}
      </Card>
    </Card>
  );
}
