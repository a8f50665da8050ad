import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetCarriedBalanceQuery } from '../../redux/api/supervision-endpoints';
import { ListRow } from '../lists/ListRow';

/** Shows the carried balance and opens its months. Put it in a `RowGroup`. */
export function CarriedBalanceRow({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatBalance } = useFormatters();
  const navigation = useAppNavigation();
  const { currentData } = useGetCarriedBalanceQuery(employeeId);
  return (
    <ListRow
      icon={Scale}
      title={t('supervision.balance.title')}
      value={currentData && formatBalance(currentData.carriedH)}
      onPress={() => navigation.navigate('CarriedBalance', { employeeId })}
    />
  );
}
