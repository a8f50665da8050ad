import { useMemo } from 'react';
import type { Option } from '../components/sheets/OptionSheet';
import { useListEmployeesQuery } from '../redux/api/employee-endpoints';

/** The employees who are not archived. */
export function useEmployeeOptions(): Option<string>[] {
  const employees = useListEmployeesQuery().data?.items;
  return useMemo(
    () =>
      (employees ?? [])
        .filter(employee => !employee.archived)
        .map(({ id, name, personalNo }) => ({ value: id, label: name, description: personalNo })),
    [employees],
  );
}
