import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { combineQueries } from '../../components/feedback/combine-queries';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useListChipsQuery } from '../../redux/api/chip-endpoints';
import { useListEmployeesQuery } from '../../redux/api/employee-endpoints';
import { ChipList } from './chips/ChipList';

export function ChipsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries(useListChipsQuery(), useListEmployeesQuery());
  return (
    <Screen title={t('people.chips.title')} isWide>
      <QueryView query={query}>
        {([chips, employees]) => (
          <ChipList chips={chips.items} employees={employees.items} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
