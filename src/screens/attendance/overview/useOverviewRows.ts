import type { MonthOverviewItem } from '@tapsheet/core/api/months';
import { filterByQuery } from '@tapsheet/core/text';
import { canManageCentre } from '@tapsheet/core/use-cases/access';
import { useMemo } from 'react';
import {
  getPresenceStatus,
  type PresenceStatus,
} from '../../../components/supervision/presence-status';
import { getEmployeeSearchText } from '../../../hooks/useSearch';
import { useUser } from '../../../hooks/useSession';
import { useListCentresQuery } from '../../../redux/api/catalog-endpoints';
import { useListEmployeesQuery } from '../../../redux/api/employee-endpoints';
import { useListPresenceQuery } from '../../../redux/api/supervision-endpoints';

type Person = Pick<
  MonthOverviewItem,
  'employeeId' | 'name' | 'personalNo' | 'photoRef' | 'centreId'
>;

export interface OverviewRowData {
  person: Person;
  /** Undefined for a colleague of another centre. */
  summary: MonthOverviewItem | undefined;
  centreName: string | undefined;
  presence: PresenceStatus | undefined;
}

/** The `items` that match `searchText`, followed by the matching colleagues of other centres. */
export function useOverviewRows(items: MonthOverviewItem[], searchText = ''): OverviewRowData[] {
  const user = useUser();
  const includesColleagues = user.role === 'supervisor' && searchText.trim() !== '';
  const { currentData: employeeList } = useListEmployeesQuery(undefined, {
    skip: !includesColleagues,
  });
  const { data: presenceList } = useListPresenceQuery();
  const { data: centreList } = useListCentresQuery();

  const rows = useMemo(() => {
    const presenceById = new Map(
      presenceList?.items.map(item => [item.employeeId, getPresenceStatus(item)]),
    );
    const centreNamesById = new Map(centreList?.items.map(centre => [centre.id, centre.name]));
    const listedIds = new Set(items.map(item => item.employeeId));
    const colleagues = (employeeList?.items ?? [])
      .filter(
        ({ id, archived, centreId }) =>
          !archived && !listedIds.has(id) && !canManageCentre(user, centreId),
      )
      .map(employee => ({ ...employee, employeeId: employee.id }));

    function buildRow(person: Person, summary: MonthOverviewItem | undefined): OverviewRowData {
      const centreName = centreNamesById.get(person.centreId);
      return { person, summary, centreName, presence: presenceById.get(person.employeeId) };
    }

    return [
      ...items.map(item => buildRow(item, item)),
      ...colleagues.map(colleague => buildRow(colleague, undefined)),
    ];
  }, [items, employeeList, presenceList, centreList, user]);
  return filterByQuery(rows, searchText, row => getEmployeeSearchText(row.person));
}
