import { useFormatters } from '../../../hooks/useFormatters';
import { useListCentresQuery } from '../../../redux/api/catalog-endpoints';
import { usePayrollContext } from '../payroll-context';

/** `May 2026`, or `May 2026 (Warehouse)` for one centre. */
export function useScopeLabel(): string {
  const { month, centreId } = usePayrollContext().scope;
  const monthLabel = useFormatters().formatMonth(month);
  const centre = useListCentresQuery().data?.items.find(({ id }) => id === centreId);
  return centre ? `${monthLabel} (${centre.name})` : monthLabel;
}
