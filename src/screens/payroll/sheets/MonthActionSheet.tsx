import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import {
  useCompleteFileExportMutation,
  useExportMonthMutation,
  useReopenMonthMutation,
} from '../../../redux/api/payroll-endpoints';
import { usePayrollContext } from '../payroll-context';
import { useScopeLabel } from './useScopeLabel';

interface MonthActionSheetProps {
  action: 'reopen' | 'resend' | 'fileExport';
  onClose: () => void;
}

export function MonthActionSheet({ action, onClose }: MonthActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const scopeLabel = useScopeLabel();
  const { scope } = usePayrollContext();
  const [reopenMonth] = useReopenMonthMutation();
  const [exportMonth] = useExportMonthMutation();
  const [completeFileExport] = useCompleteFileExportMutation();
  const mutationByAction = {
    reopen: reopenMonth,
    resend: exportMonth,
    fileExport: completeFileExport,
  };

  async function confirmAction(): Promise<void> {
    await mutationByAction[action](scope).unwrap();
    showSuccessToast(t(`payroll.log.actions.${action === 'resend' ? 'export' : action}`));
  }

  return (
    <ConfirmSheet
      title={t(`payroll.${action}.title`)}
      message={t(`payroll.${action}.message`, { scopeLabel })}
      confirmLabel={t(`payroll.${action}.confirm`)}
      isDestructive={action === 'reopen'}
      onConfirm={confirmAction}
      onClose={onClose}
    />
  );
}
