import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { spacing } from '../../../themes/tokens';
import { FindingsCard } from '../FindingsCard';
import { usePayrollContext } from '../payroll-context';
import { PayrollButtons } from './PayrollButtons';
import { PayrollRowList } from './PayrollRowList';
import { StepsCard } from './StepsCard';
import { useOpenFindingFix } from './useOpenFindingFix';
import { WageTotalsCard } from './WageTotalsCard';

function OverviewCards(): ReactElement {
  const openFindingFix = useOpenFindingFix();
  return (
    <>
      <WageTotalsCard />
      <StepsCard />
      <FindingsCard onSelect={openFindingFix} />
    </>
  );
}

export function PayrollContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const { payroll, refetchPayroll } = usePayrollContext();
  if (payroll.rows.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('payroll.emptyTitle')}
        message={t('payroll.emptyMessage')}
        action={{
          label: t('people.employees.add'),
          onPress: () => navigation.navigate('Employees'),
        }}
      />
    );
  }
  if (!isTablet) {
    return (
      <>
        <PayrollRowList header={<OverviewCards />} />
        <PayrollButtons />
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.overviewColumn}>
        <ScrollContent onRefresh={refetchPayroll}>
          <OverviewCards />
        </ScrollContent>
        <PayrollButtons />
      </View>
      <View style={styles.listColumn}>
        <PayrollRowList />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  overviewColumn: { flex: 1 },
  // Both columns bring a screen margin, and the gap between them needs only one.
  listColumn: { flex: 1, marginLeft: -spacing.lg },
});
