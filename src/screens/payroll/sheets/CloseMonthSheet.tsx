import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useCloseMonthMutation } from '../../../redux/api/payroll-endpoints';
import { FindingsCard } from '../FindingsCard';
import { usePayrollContext } from '../payroll-context';
import { useScopeLabel } from './useScopeLabel';

export function CloseMonthSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const scopeLabel = useScopeLabel();
  const [closeMonth] = useCloseMonthMutation();
  const { scope, payroll } = usePayrollContext();
  const hasFindings = payroll.findings.length > 0;
  const textKey = hasFindings ? 'payroll.closeAnyway' : 'payroll.close';
  return (
    <ConfirmSheet
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { scopeLabel })}
      confirmLabel={t(`${textKey}.action`)}
      isDestructive={hasFindings}
      onConfirm={() => closeMonth({ ...scope, acceptWarnings: hasFindings }).unwrap()}
      onClose={onClose}
    >
      <FindingsCard />
    </ConfirmSheet>
  );
}
