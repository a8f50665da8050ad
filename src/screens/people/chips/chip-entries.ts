import type { EmployeeView } from '@tapsheet/core/api/employees';
import type { Chip } from '@tapsheet/core/model/chip';
import { groupBy, partition } from 'es-toolkit';

export const CHIP_FILTERS = ['all', 'missing', 'inactive'] as const;
export type ChipFilter = (typeof CHIP_FILTERS)[number];

/** A chip with its current or last holder, or an employee who has no active chip. */
export interface ChipEntry {
  employee: EmployeeView;
  chip?: Chip;
}

/** Keeps the order of `employees`, except that `all` starts with those who have no chip. */
export function groupChipEntries(
  employees: EmployeeView[],
  chips: Chip[],
): Record<ChipFilter, ChipEntry[]> {
  const chipsByEmployeeId = groupBy(chips, chip => chip.employeeId);
  const [active, inactive] = partition(
    employees.flatMap(employee =>
      (chipsByEmployeeId[employee.id] ?? []).map(chip => ({ employee, chip })),
    ),
    entry => entry.chip.active,
  );
  const holderIds = new Set(active.map(entry => entry.employee.id));
  const missing = employees
    .filter(employee => !employee.archived && !holderIds.has(employee.id))
    .map(employee => ({ employee }));
  return { all: [...missing, ...active], missing, inactive };
}
