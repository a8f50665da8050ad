import type { ReactElement } from 'react';
import { MainFigure } from '../../../components/layout/MainFigure';
import { StatRow } from '../../../components/layout/StatRow';
import { TotalsCard, type TotalsProps } from './TotalsCard';
import { useMonthStats } from './useMonthStats';

export function EmployeeTotals(props: TotalsProps): ReactElement {
  const { worked, absence, fund, balance } = useMonthStats();
  return (
    <TotalsCard {...props} stats={[worked, absence, fund, balance]}>
      <MainFigure {...balance} />
      <StatRow stats={[worked, absence, fund]} />
    </TotalsCard>
  );
}
