import type { MonthDayFinding, MonthScope, PayrollOverview } from '@tapsheet/core/api/payroll';
import { createContext, useContext } from 'react';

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
  const value = useContext(PayrollContext);
  if (!value) {
    throw new Error('usePayrollContext must be called inside PayrollContext');
  }
  return value;
}
