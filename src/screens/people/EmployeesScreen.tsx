import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { IconButton } from '../../components/buttons/IconButton';
import { combineQueries } from '../../components/feedback/combine-queries';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/route-params';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';
import { useListEmployeesQuery } from '../../redux/api/employee-endpoints';
import { EmployeeList } from './employees/EmployeeList';

export function EmployeesScreen({ navigation }: ScreenProps<'Employees'>): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries(useListEmployeesQuery(), useListCentresQuery());
  const importAction = {
    icon: FileUp,
    label: t('people.employees.import'),
    onPress: () => navigation.navigate('EmployeeImport'),
  };
  return (
    <Screen
      title={t('people.employees.title')}
      isWide
      actions={
        <>
          <IconButton {...importAction} />
          <IconButton
            icon={Archive}
            label={t('people.employees.showArchive')}
            onPress={() => navigation.navigate('ArchivedEmployees')}
          />
        </>
      }
    >
      <QueryView query={query}>
        {([employees, centres]) => (
          <>
            <EmployeeList
              employees={employees.items}
              centres={centres.items}
              emptyState={
                <EmptyState
                  icon={Users}
                  title={t('people.employees.emptyTitle')}
                  message={t('people.employees.emptyMessage')}
                  action={{ ...importAction, variant: 'secondary' }}
                />
              }
              onRefresh={query.refetch}
            />
            <FloatingButton
              label={t('people.employees.add')}
              onPress={() => navigation.navigate('EmployeeForm', {})}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
