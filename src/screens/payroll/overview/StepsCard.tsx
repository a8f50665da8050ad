import { sumBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePayrollContext } from '../payroll-context';
import { ExportStep } from './ExportStep';
import { StepRow } from './StepRow';

function CheckStep(): ReactElement {
  const { t } = useTranslation();
  const { findings, rows } = usePayrollContext().payroll;
  if (findings.length > 0) {
    return (
      <StepRow
        icon={ListChecks}
        tone="warning"
        title={t('payroll.check.findings', { count: findings.length })}
        subtitle={t('payroll.check.findingsHint')}
      />
    );
  }
  const count = sumBy(rows, row => row.flaggedDayCount);
  return (
    <StepRow
      icon={Check}
      tone={count > 0 ? 'warning' : 'success'}
      title={t('payroll.check.done')}
      subtitle={count > 0 ? t('payroll.check.accepted', { count }) : t('payroll.check.doneHint')}
    />
  );
}

function CloseStep(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { payroll, openSheet } = usePayrollContext();
  const total = payroll.rows.length;
  const closedCount = payroll.rows.filter(row => row.state !== 'open').length;
  if (closedCount === 0) {
    return (
      <StepRow
        icon={LockOpen}
        title={t('payroll.close.open')}
        subtitle={t('payroll.close.openHint')}
      />
    );
  }
  const isPartial = closedCount < total;
  const lastClose = payroll.log.find(entry => entry.action === 'close');
  return (
    <StepRow
      icon={Lock}
      tone={isPartial ? 'warning' : 'success'}
      title={
        isPartial ? t('payroll.close.partial', { closedCount, total }) : t('payroll.close.done')
      }
      subtitle={lastClose && formatDateTime(lastClose.at)}
      action={{ label: t('payroll.reopen.action'), onPress: () => openSheet({ name: 'reopen' }) }}
    />
  );
}

export function StepsCard(): ReactElement {
  return (
    <RowGroup>
      <CheckStep />
      <CloseStep />
      <ExportStep />
    </RowGroup>
  );
}
