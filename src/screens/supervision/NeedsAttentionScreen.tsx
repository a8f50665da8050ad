import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthFilterBar } from '../../components/attendance/MonthFilterBar';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/route-params';
import { useListAttentionItemsQuery } from '../../redux/api/supervision-endpoints';
import { AttentionGrid } from './attention/AttentionGrid';

export function NeedsAttentionScreen({
  navigation,
  route,
}: ScreenProps<'NeedsAttention'>): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonthOfDate(useToday());
  const { month, centreId } = route.params;
  const query = useListAttentionItemsQuery({ month, centre: centreId ?? undefined });
  return (
    <Screen title={t('supervision.attention.title')} isWide>
      <MonthFilterBar
        filter={route.params}
        maxMonth={currentMonth}
        onChange={navigation.setParams}
      />
      <QueryView query={query}>
        {list => <AttentionGrid month={month} list={list} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
