import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { combineQueries } from '../../components/feedback/combine-queries';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';
import { useListEmployeesQuery } from '../../redux/api/employee-endpoints';
import { EmployeeList } from './employees/EmployeeList';

export function ArchivedEmployeesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries(useListEmployeesQuery(), useListCentresQuery());
  return (
    <Screen title={t('people.employees.archiveTitle')} isWide>
      <QueryView query={query}>
        {([employees, centres]) => (
          <EmployeeList
            isArchive
            employees={employees.items}
            centres={centres.items}
            emptyState={
              <EmptyState
                icon={Archive}
                title={t('people.employees.emptyArchiveTitle')}
                message={t('people.employees.emptyArchiveMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
