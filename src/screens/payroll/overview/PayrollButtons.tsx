import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useExportMonthMutation } from '../../../redux/api/payroll-endpoints';
import { spacing } from '../../../themes/tokens';
import { usePayrollContext } from '../payroll-context';
import { getPayrollStage } from '../payroll-stage';
import { useIsShortWindow } from './useIsShortWindow';

const EXPORT_LABEL_BY_STAGE = {
  closed: 'payroll.export.action',
  exporting: 'payroll.export.running',
  exportFailed: 'common.retry',
} as const;

function ExportButton({ stage }: { stage: keyof typeof EXPORT_LABEL_BY_STAGE }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { scope } = usePayrollContext();
  const [exportMonth, { isLoading, error }] = useExportMonthMutation();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(EXPORT_LABEL_BY_STAGE[stage])}
        icon={stage === 'exportFailed' ? RefreshCw : Send}
        isDisabled={!isOnline}
        isLoading={isLoading || stage === 'exporting'}
        onPress={() => exportMonth(scope)}
      />
    </>
  );
}

/** The buttons of the month's next step. */
export function PayrollButtons(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const { payroll, openSheet } = usePayrollContext();
  const { hasBusinessSystem } = payroll;
  const stage = getPayrollStage(payroll);
  if (stage === 'open') {
    return (
      <View style={styles.buttons}>
        <Button
          label={t('payroll.close.action')}
          icon={Lock}
          isDisabled={!isOnline}
          onPress={() => openSheet({ name: 'close' })}
        />
      </View>
    );
  }
  const canExport = hasBusinessSystem && stage !== 'exported';
  return (
    <View style={styles.buttons}>
      {canExport && <ExportButton stage={stage} />}
      {!(canExport && isShortWindow) && (
        <Button
          label={t('payroll.share')}
          icon={FileSpreadsheet}
          variant={hasBusinessSystem || stage === 'exported' ? 'secondary' : 'primary'}
          onPress={() => openSheet({ name: 'share' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
