import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareReportSheet } from '../../../components/files/ShareReportSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { RejectedRecordsSheet } from '../../../components/sync/RejectedRecordsSheet';
import { usePayrollContext, type PayrollSheet } from '../payroll-context';
import { getPayrollStage } from '../payroll-stage';
import { CloseMonthSheet } from './CloseMonthSheet';
import { DayFindingsSheet } from './DayFindingsSheet';
import { EmployeeSheet } from './EmployeeSheet';
import { FigureList } from './FigureList';
import { LogSheet } from './LogSheet';
import { MonthActionSheet } from './MonthActionSheet';

interface PayrollSheetsProps {
  sheet: PayrollSheet;
  onClose: () => void;
}

export function PayrollSheets({ sheet, onClose }: PayrollSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { scope, payroll, openSheet } = usePayrollContext();

  // Android does not report whether a share was cancelled, so the administrator confirms it.
  function offerFileExport(): void {
    const stage = getPayrollStage(payroll);
    if (stage === 'exportFailed' || (stage === 'closed' && !payroll.hasBusinessSystem)) {
      openSheet({ name: 'fileExport' });
    }
  }

  switch (sheet.name) {
    case 'close':
      return <CloseMonthSheet onClose={onClose} />;
    case 'reopen':
    case 'resend':
    case 'fileExport':
      return <MonthActionSheet action={sheet.name} onClose={onClose} />;
    case 'share':
      return <ShareReportSheet {...scope} onShared={offerFileExport} onClose={onClose} />;
    case 'days':
      return <DayFindingsSheet kind={sheet.kind} onClose={onClose} />;
    case 'rejectedRecords': {
      const recordIds = payroll.findings.flatMap(finding =>
        finding.kind === 'rejectedRecord' ? [finding.recordId] : [],
      );
      return <RejectedRecordsSheet recordIds={recordIds} onClose={onClose} />;
    }
    case 'employee':
      return <EmployeeSheet employeeId={sheet.employeeId} onClose={onClose} />;
    case 'totals':
      return (
        <Sheet title={t('payroll.figures.title')} onClose={onClose} hasOwnScroll>
          <FigureList rows={payroll.rows} />
        </Sheet>
      );
    case 'log':
      return <LogSheet onClose={onClose} />;
  }
}
