import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useSyncEngine } from '../../hooks/useSync';
import type { QueueItem } from '../../services/sync/sync-engine';
import { spacing } from '../../themes/tokens';
import { describeRecord } from '../attendance/record-appearance';
import { Button } from '../buttons/Button';
import { IconBadge } from '../lists/IconBadge';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';

const EXPLAINED_CODES = [
  'monthClosed',
  'employeeArchived',
  'futureTime',
  'forbidden',
  'notFound',
] as const;

function FailureDetails({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const reason = EXPLAINED_CODES.find(code => code === item.failureCode) ?? 'other';
  return (
    <View style={styles.failure}>
      <Text variant="caption" tone="danger" style={styles.reason}>
        {t(`sync.reasons.${item.isUploaded ? 'photo' : reason}`)}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label={t('common.retry')}
        onPress={() => engine.retryFailedItems([item.record.id])}
      />
    </View>
  );
}

export function QueueItemRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const engine = useSyncEngine();
  const isTerminal = useSession().caller.kind === 'terminal';
  const { record, isUploaded, failureCode } = item;
  const { interruptionTypes } = engine.getCatalogs();
  const { label, icon, tone } = describeRecord(t, record, interruptionTypes);
  const time = formatDateTime(record.at);
  const name = engine.findEmployee(record.employeeId)?.name ?? t('sync.unknownEmployee');
  const pendingLabel = t(isUploaded ? 'sync.photoPending' : 'sync.pending');

  return (
    <>
      <ListRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={isTerminal ? name : label}
        subtitle={isTerminal ? `${label} · ${time}` : time}
        badge={failureCode === null ? { label: pendingLabel, tone: 'warning' } : undefined}
      />
      {failureCode !== null && <FailureDetails item={item} />}
    </>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  reason: { flexGrow: 1, flexBasis: 220 },
});
