import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/route-params';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';
import { useGetEmployeeDetailsQuery } from '../../redux/api/employee-endpoints';
import { ExistingEmployeeForm } from './employees/ExistingEmployeeForm';
import { NewEmployeeForm } from './employees/NewEmployeeForm';
import { NoCentreState } from './employees/NoCentreState';

const FORM_SKELETON = <Skeleton cardHeights={[80, 112, 64, 64, 64]} rowCount={0} />;

function NewEmployeeLoader(): ReactElement {
  const { t } = useTranslation();
  const query = useListCentresQuery();
  const [firstCentre, secondCentre] = query.data?.items.filter(centre => centre.active) ?? [];
  if (firstCentre) {
    return <NewEmployeeForm centreId={secondCentre ? undefined : firstCentre.id} />;
  }
  return (
    <Screen title={t('people.employee.newTitle')}>
      <QueryView query={query} skeleton={FORM_SKELETON}>
        {() => <NoCentreState />}
      </QueryView>
    </Screen>
  );
}

function ExistingEmployeeLoader({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetEmployeeDetailsQuery(employeeId);
  const employee = query.currentData;
  if (employee) {
    // Archiving and restoring change the employment dates, so the form starts over.
    return <ExistingEmployeeForm key={employee.archivedAt} employee={employee} />;
  }
  return (
    <Screen title={t('people.employee.title')}>
      <QueryView query={query} skeleton={FORM_SKELETON}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>): ReactElement {
  const { employeeId } = route.params;
  return employeeId ? <ExistingEmployeeLoader employeeId={employeeId} /> : <NewEmployeeLoader />;
}
