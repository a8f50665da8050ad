import type { EmployeeView } from '@tapsheet/core/api/employees';
import type { Centre } from '@tapsheet/core/model/catalog';
import { keyBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CentreFilter } from '../../../components/attendance/CentreFilter';
import { NoSearchResult } from '../../../components/feedback/NoSearchResult';
import { SearchField } from '../../../components/inputs/SearchField';
import type { RefreshHandler } from '../../../components/layout/usePullToRefresh';
import { CardList } from '../../../components/lists/CardList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { getEmployeeSearchText, useSearch } from '../../../hooks/useSearch';
import { useListChipsQuery } from '../../../redux/api/chip-endpoints';
import { EmployeeColumnHeadings, EmployeeRow } from './EmployeeRow';

interface EmployeeListProps {
  employees: EmployeeView[];
  centres: Centre[];
  /** Lists the archived ones of `employees` instead of the others. */
  isArchive?: boolean;
  emptyState: ReactElement;
  onRefresh: RefreshHandler;
}

function useChipUidByEmployeeId(): Map<string, string> | undefined {
  const chips = useListChipsQuery().data?.items;
  return useMemo(
    () =>
      chips && new Map(chips.filter(chip => chip.active).map(chip => [chip.employeeId, chip.uid])),
    [chips],
  );
}

export function EmployeeList({
  employees,
  centres,
  isArchive = false,
  emptyState,
  onRefresh,
}: EmployeeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const chipUidByEmployeeId = useChipUidByEmployeeId();
  const centreById = keyBy(centres, centre => centre.id);
  const [centreId, setCentreId] = useState<string | null>(null);
  const filteredEmployees = useMemo(
    () =>
      employees.filter(
        employee =>
          employee.archived === isArchive && (centreId === null || employee.centreId === centreId),
      ),
    [employees, isArchive, centreId],
  );
  const { query, setQuery, matches } = useSearch(filteredEmployees, getEmployeeSearchText);
  return (
    <CardList
      items={matches}
      getKey={employee => employee.id}
      renderRow={employee => (
        <EmployeeRow
          employee={employee}
          centreName={centreById[employee.centreId]?.name}
          chipUid={chipUidByEmployeeId && (chipUidByEmployeeId.get(employee.id) ?? null)}
          onPress={() => navigation.navigate('EmployeeForm', { employeeId: employee.id })}
        />
      )}
      header={
        employees.some(employee => employee.archived === isArchive) && (
          <>
            <SearchField
              query={query}
              onChange={setQuery}
              placeholder={t('people.employees.searchPlaceholder')}
            />
            <CentreFilter centres={centres} centreId={centreId} onChange={setCentreId} />
          </>
        )
      }
      columnHeadings={isTablet && <EmployeeColumnHeadings isArchive={isArchive} />}
      emptyState={query ? <NoSearchResult query={query} /> : emptyState}
      onRefresh={onRefresh}
      hasFloatingButton={!isArchive}
    />
  );
}
