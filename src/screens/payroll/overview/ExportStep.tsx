import type { PayrollOverview } from '@tapsheet/core/api/payroll';
import type { TFunction } from 'i18next';
import FileCheck from 'lucide-react-native/icons/file-check';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsDemo } from '../../../hooks/useSession';
import { useColors } from '../../../themes/theme-context';
import { radius, spacing } from '../../../themes/tokens';
import { usePayrollContext } from '../payroll-context';
import { getPayrollStage } from '../payroll-stage';
import { StepRow, type StepRowProps } from './StepRow';

function describeExport(t: TFunction, payroll: PayrollOverview): StepRowProps {
  const { pendingCount, exportedCount, failedCount } = payroll.progress;
  const total = payroll.rows.length;
  const title = t('payroll.export.progress', { exportedCount, total });
  if (pendingCount > 0) {
    return { icon: Send, tone: 'info', title, subtitle: t('payroll.export.runningHint') };
  }
  if (failedCount > 0) {
    const subtitle = t('payroll.export.failed', { count: failedCount });
    return { icon: TriangleAlert, tone: 'danger', title, subtitle };
  }
  if (exportedCount < total) {
    return {
      icon: Send,
      title: exportedCount > 0 ? title : t('payroll.export.waiting'),
      subtitle: t(`payroll.export.${payroll.hasBusinessSystem ? 'flexiHint' : 'fileHint'}`),
    };
  }
  const isFile = payroll.log[0]?.action === 'fileExport';
  return {
    icon: isFile ? FileCheck : Send,
    tone: 'success',
    title: t('payroll.export.done'),
    subtitle: t(`payroll.export.${isFile ? 'fileDoneHint' : 'flexiDoneHint'}`),
  };
}

function ExportProgressBar({
  doneCount,
  total,
}: {
  doneCount: number;
  total: number;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('payroll.export.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={doneCount}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { flex: doneCount, backgroundColor: colors.toneFill.info }]} />
      <View style={{ flex: total - doneCount }} />
    </View>
  );
}

export function ExportStep(): ReactElement {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const { payroll, openSheet } = usePayrollContext();
  const { pendingCount } = payroll.progress;
  const total = payroll.rows.length;
  const step = describeExport(t, payroll);
  const canResend = payroll.hasBusinessSystem && getPayrollStage(payroll) === 'exported';
  const resendAction = {
    label: t('payroll.resend.action'),
    onPress: () => openSheet({ name: 'resend' }),
  };
  return (
    <>
      <StepRow
        {...step}
        subtitle={isDemo ? t('payroll.export.demoHint') : step.subtitle}
        action={canResend ? resendAction : undefined}
      />
      {pendingCount > 0 && <ExportProgressBar doneCount={total - pendingCount} total={total} />}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
  },
  bar: { minWidth: spacing.sm, borderRadius: radius.pill },
});
