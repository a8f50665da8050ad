import type { EmployeeView } from '@tapsheet/core/api/employees';
import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChipListener } from '../../../hooks/useNfc';
import { useServices } from '../../../hooks/useRuntime';
import { useEnrolChipMutation } from '../../../redux/api/chip-endpoints';
import type { PeopleRouteParams } from '../route-params';

export interface SavedChip {
  uid: string;
  name: string;
}

interface ChipEnrolment {
  /** Who gets the next chip. Undefined after the last employee. */
  employee: EmployeeView | undefined;
  employeeIndex: number;
  savedChips: SavedChip[];
  isSaving: boolean;
  /** Why the last chip for `employee` was refused. */
  error: unknown;
  /** Moves to the next employee, or rejects. */
  saveChip: (uid: string) => Promise<void>;
  skipEmployee: () => void;
}

export function useChipEnrolment(
  { employees, replacedUid }: PeopleRouteParams['ChipEnrolment'],
  isReading: boolean,
): ChipEnrolment {
  const { haptics } = useServices();
  const [enrolChip, { error, isLoading, reset: clearError }] = useEnrolChipMutation();
  const [employeeIndex, setEmployeeIndex] = useState(0);
  const [savedChips, setSavedChips] = useState<SavedChip[]>([]);
  const employee = employees[employeeIndex];

  async function saveChip(uid: string): Promise<void> {
    if (!employee) {
      return;
    }
    const result = await enrolChip({ uid, employeeId: employee.id, replacedUid });
    haptics.playPattern(result.error ? 'refusal' : 'success');
    if (result.error) {
      throw result.error;
    }
    setSavedChips([...savedChips, { uid, name: employee.name }]);
    setEmployeeIndex(employeeIndex + 1);
  }

  function skipEmployee(): void {
    clearError();
    setEmployeeIndex(employeeIndex + 1);
  }

  // The action drops a tap that arrives during a save, so one employee never gets two chips.
  useChipListener(useAsyncAction(saveChip).runAction, isReading);

  return {
    employee,
    employeeIndex,
    savedChips,
    isSaving: isLoading,
    error,
    saveChip,
    skipEmployee,
  };
}
