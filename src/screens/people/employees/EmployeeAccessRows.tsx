import type { EmployeeView } from '@tapsheet/core/api/employees';
import type { Chip } from '@tapsheet/core/model/chip';
import Nfc from 'lucide-react-native/icons/nfc';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useListChipsQuery } from '../../../redux/api/chip-endpoints';
import { useListUsersQuery } from '../../../redux/api/user-endpoints';
import { ChipSheet } from '../chips/ChipSheet';

/** The employee's chips and account. A row is disabled until its data has loaded. */
export function EmployeeAccessRows({ employee }: { employee: EmployeeView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedChip, setSelectedChip] = useState<Chip>();
  const chips = useListChipsQuery().data?.items.filter(
    chip => chip.active && chip.employeeId === employee.id,
  );
  const users = useListUsersQuery().data?.items;
  const user = users?.find(({ employeeId }) => employeeId === employee.id);
  const accountText = user
    ? `${t(`common.roles.${user.role}`)} · ${user.email}`
    : t('people.accounts.noSignIn');
  return (
    <>
      <RowGroup>
        {chips?.map(chip => (
          <ListRow
            key={chip.uid}
            icon={Nfc}
            title={t('people.chips.chip')}
            subtitle={chip.uid}
            onPress={() => setSelectedChip(chip)}
          />
        ))}
        {!chips?.length && (
          <ListRow
            icon={Nfc}
            title={t('people.enrolment.title')}
            subtitle={chips && t('people.chips.none')}
            subtitleTone="warning"
            isDisabled={!chips}
            onPress={() => navigation.navigate('ChipEnrolment', { employees: [employee] })}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title={t('people.accounts.section')}
          subtitle={users && accountText}
          isDisabled={!users}
          onPress={() => navigation.navigate('AccountForm', { user, employeeId: employee.id })}
        />
      </RowGroup>
      {selectedChip && (
        <ChipSheet
          chip={selectedChip}
          employee={employee}
          onClose={() => setSelectedChip(undefined)}
        />
      )}
    </>
  );
}
