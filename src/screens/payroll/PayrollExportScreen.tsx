import type { MonthScope } from '@tapsheet/core/api/payroll';
import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import { getPayrollMonth } from '@tapsheet/core/use-cases/company/payroll-month';
import History from 'lucide-react-native/icons/history';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthFilterBar } from '../../components/attendance/MonthFilterBar';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { PayrollContent } from './overview/PayrollContent';
import { PayrollContext, type PayrollSheet } from './payroll-context';
import { PayrollSheets } from './sheets/PayrollSheets';
import { usePayrollOverviewQuery } from './usePayrollOverviewQuery';

const SKELETON_CARD_HEIGHTS = [148, 180];

export function PayrollExportScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { trackingStartDate } = useSession().company;
  const [scope, setScope] = useState<MonthScope>({
    month: getPayrollMonth(today, trackingStartDate),
    centreId: null,
  });
  const [sheet, setSheet] = useState<PayrollSheet | null>(null);
  const query = usePayrollOverviewQuery(scope);
  const contextFields = { scope, setScope, openSheet: setSheet, refetchPayroll: query.refetch };

  // A sheet may open the next one before it closes itself.
  const closeSheet = (): void =>
    setSheet(latestSheet => (latestSheet === sheet ? null : latestSheet));

  const actions = query.currentData && (
    <>
      {query.currentData.rows.length > 0 && (
        <IconButton
          icon={Share2}
          label={t('payroll.share')}
          onPress={() => setSheet({ name: 'share' })}
        />
      )}
      <IconButton
        icon={History}
        label={t('payroll.log.title')}
        onPress={() => setSheet({ name: 'log' })}
      />
    </>
  );

  return (
    <Screen title={t('payroll.title')} actions={actions} isWide>
      <MonthFilterBar filter={scope} maxMonth={getMonthOfDate(today)} onChange={setScope} />
      <QueryView
        key={`${scope.month}/${scope.centreId}`}
        query={query}
        skeleton={<Skeleton summaryHeights={SKELETON_CARD_HEIGHTS} />}
      >
        {payroll => (
          <PayrollContext value={{ ...contextFields, payroll }}>
            <PayrollContent />
            {sheet && <PayrollSheets sheet={sheet} onClose={closeSheet} />}
          </PayrollContext>
        )}
      </QueryView>
    </Screen>
  );
}
