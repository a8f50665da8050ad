import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { WriteStatus } from '../../../components/feedback/WriteStatus';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useExportMonthMutation } from '../../../redux/api/payroll-endpoints';
import { spacing } from '../../../themes/tokens';
import { usePayrollContext } from '../payroll-context';
import { getPayrollStage } from '../payroll-stage';

const EXPORT_LABEL_BY_STAGE = {
  closed: 'payroll.export.action',
  exporting: 'payroll.export.running',
  exportFailed: 'common.retry',
} as const;

function ExportButton({ stage }: { stage: keyof typeof EXPORT_LABEL_BY_STAGE }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { scope, refetchPayroll } = usePayrollContext();
  const [exportMonth] = useExportMonthMutation();
  const { runAction, isRunning, error } = useAsyncAction(async () => {
    await exportMonth(scope).unwrap();
    await refetchPayroll();
  });
  return (
    <>
      <WriteStatus error={error} />
      <Button
        label={t(EXPORT_LABEL_BY_STAGE[stage])}
        icon={stage === 'exportFailed' ? RefreshCw : Send}
        isDisabled={!isOnline}
        isLoading={isRunning || stage === 'exporting'}
        onPress={runAction}
      />
    </>
  );
}

/** The buttons of the month's next step. */
export function PayrollButtons(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { payroll, openSheet } = usePayrollContext();
  const { hasBusinessSystem } = payroll;
  const stage = getPayrollStage(payroll);
  if (stage === 'open') {
    return (
      <View style={styles.buttons}>
        <WriteStatus />
        <Button
          label={t('payroll.close.action')}
          icon={Lock}
          isDisabled={!isOnline}
          onPress={() => openSheet({ name: 'close' })}
        />
      </View>
    );
  }
  return (
    <View style={styles.buttons}>
      {hasBusinessSystem && stage !== 'exported' && <ExportButton stage={stage} />}
      <Button
        label={t('payroll.share')}
        icon={FileSpreadsheet}
        variant={hasBusinessSystem || stage === 'exported' ? 'secondary' : 'primary'}
        onPress={() => openSheet({ name: 'share' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
