import type { EmployeeDetails } from '@tapsheet/core/api/employees';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ArchiveSheet } from './ArchiveSheet';
import { EmployeeAccessRows } from './EmployeeAccessRows';
import { EmployeeFields } from './EmployeeFields';
import { ProfilePhotoField } from './ProfilePhotoField';
import { RestoreSheet } from './RestoreSheet';
import { TermHistory } from './TermHistory';
import { useEmployeeForm } from './useEmployeeForm';
import { ValidFromField } from './ValidFromField';

export function ExistingEmployeeForm({ employee }: { employee: EmployeeDetails }): ReactElement {
  const { t } = useTranslation();
  const { form, initialTerms, saveChanges } = useEmployeeForm(employee);
  const [openSheet, setOpenSheet] = useState<'archive' | 'restore'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <FormScreen
      title={employee.name}
      form={form}
      onSubmit={saveChanges}
      fieldByErrorCode={{
        personalNoInUse: 'personalNo',
        invalidDateRange: 'employedUntil',
        employeeArchived: 'employedUntil',
      }}
    >
      <ProfilePhotoField employee={employee} />
      {employee.archived ? (
        <RowGroup>
          <ListRow
            icon={ArchiveRestore}
            title={t('people.archive.restore')}
            subtitle={t('errors.employeeArchived')}
            subtitleTone="warning"
            onPress={() => setOpenSheet('restore')}
          />
        </RowGroup>
      ) : (
        <EmployeeAccessRows employee={employee} />
      )}
      <FormProvider {...form}>
        <EmployeeFields validFromField={<ValidFromField terms={initialTerms} />} />
      </FormProvider>
      <TermHistory terms={employee.terms} />
      {!employee.archived && (
        <RowGroup>
          <ListRow
            icon={Archive}
            tone="danger"
            title={t('people.archive.action')}
            onPress={() => setOpenSheet('archive')}
          />
        </RowGroup>
      )}
      {openSheet === 'archive' && <ArchiveSheet employee={employee} onClose={closeSheet} />}
      {openSheet === 'restore' && <RestoreSheet employee={employee} onClose={closeSheet} />}
    </FormScreen>
  );
}
