import type { CarriedBalance } from '@tapsheet/core/api/balances';
import Diff from 'lucide-react-native/icons/diff';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBalanceTone } from '../../components/attendance/record-appearance';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { CardGrid } from '../../components/lists/CardGrid';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/route-params';
import { useGetCarriedBalanceQuery } from '../../redux/api/supervision-endpoints';
import { BalanceAdjustmentSheet } from './balance/BalanceAdjustmentSheet';
import { BalanceMonthCard } from './balance/BalanceMonthCard';

function CarriedTotalCard({ balance }: { balance: CarriedBalance }): ReactElement {
  const { t } = useTranslation();
  const { formatBalance } = useFormatters();
  return (
    <Card>
      <View accessible>
        <Text weight="medium">{balance.employeeName}</Text>
        <Text variant="display" tone={getBalanceTone(balance.carriedH)}>
          {formatBalance(balance.carriedH)}
        </Text>
      </View>
      <Text variant="caption" tone="neutral">
        {t('supervision.balance.explanation')}
      </Text>
    </Card>
  );
}

export function CarriedBalanceScreen({ route }: ScreenProps<'CarriedBalance'>): ReactElement {
  const { t } = useTranslation();
  const { employeeId } = route.params;
  const canAdjust = useUser().role === 'admin';
  const query = useGetCarriedBalanceQuery(employeeId);
  const [isAdjusting, setIsAdjusting] = useState(false);
  return (
    <Screen title={t('supervision.balance.title')} isWide>
      <QueryView query={query} skeleton={<Skeleton cardHeights={[160, 120, 120]} rowCount={0} />}>
        {balance => (
          <>
            <CardGrid
              items={balance.months}
              getKey={balanceMonth => balanceMonth.month}
              renderCard={balanceMonth => <BalanceMonthCard balanceMonth={balanceMonth} />}
              header={<CarriedTotalCard balance={balance} />}
              emptyState={
                <EmptyState
                  icon={Scale}
                  title={t('supervision.balance.emptyTitle')}
                  message={t('supervision.balance.emptyMessage')}
                />
              }
              onRefresh={query.refetch}
              hasFloatingButton={canAdjust}
            />
            {canAdjust && (
              <FloatingButton
                icon={Diff}
                label={t('supervision.balance.adjust')}
                onPress={() => setIsAdjusting(true)}
              />
            )}
          </>
        )}
      </QueryView>
      {isAdjusting && (
        <BalanceAdjustmentSheet employeeId={employeeId} onClose={() => setIsAdjusting(false)} />
      )}
    </Screen>
  );
}
