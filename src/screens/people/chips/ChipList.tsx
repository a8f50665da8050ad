import { useIsFocused } from '@react-navigation/native';
import type { EmployeeView } from '@tapsheet/core/api/employees';
import type { Chip } from '@tapsheet/core/model/chip';
import Nfc from 'lucide-react-native/icons/nfc';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../components/buttons/FloatingButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoSearchResult } from '../../../components/feedback/NoSearchResult';
import { ChoicePills } from '../../../components/inputs/ChoicePills';
import { SearchField } from '../../../components/inputs/SearchField';
import type { RefreshHandler } from '../../../components/layout/usePullToRefresh';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useChipListener } from '../../../hooks/useNfc';
import { getEmployeeSearchText, useSearch } from '../../../hooks/useSearch';
import { CHIP_FILTERS, groupChipEntries, type ChipEntry, type ChipFilter } from './chip-entries';
import { ChipEntryRow } from './ChipEntryRow';
import { ChipSheet } from './ChipSheet';
import { ReissueChipSheet } from './ReissueChipSheet';

function getSearchText({ employee, chip }: ChipEntry): string {
  return `${getEmployeeSearchText(employee)} ${chip?.uid ?? ''}`;
}

function EmptyChipList({ filter }: { filter: ChipFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addAction = {
    label: t('people.employees.add'),
    onPress: () => navigation.navigate('Employees'),
  };
  return (
    <EmptyState
      icon={Nfc}
      title={t(`people.chips.empty.${filter}.title`)}
      message={t(`people.chips.empty.${filter}.message`)}
      action={filter === 'all' ? addAction : undefined}
    />
  );
}

interface ChipListProps {
  employees: EmployeeView[];
  chips: Chip[];
  onRefresh: RefreshHandler;
}

export function ChipList({ employees, chips, onRefresh }: ChipListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<ChipFilter>('all');
  const [selectedEntry, setSelectedEntry] = useState<Required<ChipEntry>>();
  const entriesByFilter = useMemo(() => groupChipEntries(employees, chips), [employees, chips]);
  const { query, setQuery, matches } = useSearch(entriesByFilter[filter], getSearchText);
  const employeesWithoutChip = entriesByFilter.missing.map(entry => entry.employee);
  const closeSheet = (): void => setSelectedEntry(undefined);

  function searchTappedChip(uid: string): void {
    setFilter(chips.some(chip => chip.uid === uid && !chip.active) ? 'inactive' : 'all');
    setQuery(uid);
  }
  useChipListener(searchTappedChip, useIsFocused());

  function openEntry({ employee, chip }: ChipEntry): void {
    if (chip) {
      setSelectedEntry({ employee, chip });
    } else {
      navigation.navigate('ChipEnrolment', { employees: [employee] });
    }
  }

  return (
    <>
      <ResponsiveList
        items={matches}
        getKey={({ employee, chip }) => chip?.uid ?? employee.id}
        renderRow={entry => <ChipEntryRow {...entry} onPress={() => openEntry(entry)} />}
        header={
          employees.length > 0 && (
            <>
              <SearchField
                query={query}
                onChange={setQuery}
                placeholder={t('people.chips.searchPlaceholder')}
              />
              <ChoicePills
                options={CHIP_FILTERS.map(value => ({
                  value,
                  label: t(`people.chips.filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        emptyState={query ? <NoSearchResult query={query} /> : <EmptyChipList filter={filter} />}
        onRefresh={onRefresh}
        hasFloatingButton
      />
      {employeesWithoutChip.length > 0 && (
        <FloatingButton
          icon={Nfc}
          label={t('people.chips.enrolAll')}
          onPress={() => navigation.navigate('ChipEnrolment', { employees: employeesWithoutChip })}
        />
      )}
      {selectedEntry &&
        (selectedEntry.chip.active ? (
          <ChipSheet {...selectedEntry} onClose={closeSheet} />
        ) : (
          <ReissueChipSheet uid={selectedEntry.chip.uid} onClose={closeSheet} />
        ))}
    </>
  );
}
