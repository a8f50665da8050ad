import type { RejectedRecordView } from '@tapsheet/core/api/records';
import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useApplyRejectedRecordMutation,
  useDismissRejectedRecordMutation,
} from '../../redux/api/rejected-record-endpoints';
import { spacing } from '../../themes/tokens';
import { describeRecord } from '../attendance/record-appearance';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { IconBadge } from '../lists/IconBadge';
import { ListRow } from '../lists/ListRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Text } from '../text/Text';

interface RejectedRecordRowProps {
  rejection: RejectedRecordView;
  interruptionTypes: InterruptionType[];
}

export function RejectedRecordRow({
  rejection: { id, record, errorCode, employeeName },
  interruptionTypes,
}: RejectedRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const [applyRecord, { isLoading, error }] = useApplyRejectedRecordMutation();
  const [dismissRecord] = useDismissRejectedRecordMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, icon, tone } = describeRecord(t, record, interruptionTypes);
  const description = `${label} · ${formatDateTime(record.at)}`;

  return (
    <>
      <ListRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={employeeName}
        subtitle={description}
      />
      <View style={styles.details}>
        <Text variant="caption" tone="warning">
          {t(`sync.rejected.reasons.${errorCode}`)}
        </Text>
        <ErrorNotice error={error} />
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="danger"
            label={t('sync.rejected.dismiss')}
            isDisabled={!isOnline || isLoading}
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
          <Button
            isCompact
            label={t('sync.rejected.apply')}
            isDisabled={!isOnline}
            isLoading={isLoading}
            onPress={() => applyRecord(id)}
            style={styles.button}
          />
        </View>
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('sync.rejected.dismissTitle')}
          message={t('sync.rejected.dismissMessage', { name: employeeName, punch: description })}
          confirmLabel={t('sync.rejected.dismiss')}
          onConfirm={() => dismissRecord(id).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
