import type { MonthFinding } from '@tapsheet/core/api/payroll';
import { addMonths } from '@tapsheet/core/timesheet/local-time';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePayrollContext } from '../payroll-context';

/** Returns a function that opens the screen or sheet where findings of a kind are resolved. */
export function useOpenFindingFix(): (kind: MonthFinding['kind']) => void {
  const navigation = useAppNavigation();
  const { scope, setScope, openSheet } = usePayrollContext();
  return kind => {
    switch (kind) {
      case 'unfinishedMonth':
        return setScope({ ...scope, month: addMonths(scope.month, -1) });
      case 'partialMonth':
        return navigation.navigate('Company');
      case 'unsyncedDevice':
        return navigation.navigate('Devices');
      case 'openRequest':
        return navigation.navigate('ApprovalInbox');
      case 'rejectedRecord':
        return openSheet({ name: 'rejectedRecords' });
      default:
        return openSheet({ name: 'days', kind });
    }
  };
}
