import type { MonthDayFinding, MonthScope, PayrollOverview } from '@tapsheet/core/api/payroll';
import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';

export type PayrollSheet =
  | {
      name:
        | 'close'
        | 'reopen'
        | 'resend'
        | 'share'
        | 'fileExport'
        | 'rejectedRecords'
        | 'totals'
        | 'log';
    }
  | { name: 'days'; kind: MonthDayFinding['kind'] }
  | { name: 'employee'; employeeId: string };

interface PayrollContextValue {
  scope: MonthScope;
  payroll: PayrollOverview;
  setScope(scope: MonthScope): void;
  openSheet(sheet: PayrollSheet): void;
  refetchPayroll(): PromiseLike<unknown>;
}

export const PayrollContext = createContext<PayrollContextValue | null>(null);

export function usePayrollContext(): PayrollContextValue {
  return useRequiredContext(PayrollContext, 'PayrollContext');
}
