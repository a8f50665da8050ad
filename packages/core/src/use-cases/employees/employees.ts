import type { EmployeeChanges, EmployeeDetails } from '../../api/employees';
import { requireFound } from '../../errors';
import { requireAdmin } from '../access';
import { getNowInstant, getToday, runInTransaction, type UseCaseContext } from '../context';
import { renameLinkedUsers } from '../users/user-changes';
import { applyEmployeeChanges, getDefaultValidFrom } from './employee-changes';
import { toEmployeeDetails } from './employee-views';

export async function updateEmployee(
  context: UseCaseContext,
  id: string,
  changes: EmployeeChanges,
): Promise<EmployeeDetails> {
  requireAdmin(context.caller);
  const today = getToday(context);
  return runInTransaction(context, async transaction => {
    const [stored] = await transaction.repositories.employees.lock([id]);
    const employee = {
      ...applyEmployeeChanges(
        requireFound(stored, 'employee', id),
        changes,
        changes.validFrom ?? getDefaultValidFrom(today),
      ),
      updatedAt: getNowInstant(context),
    };
    await transaction.repositories.employees.save([employee]);
    await renameLinkedUsers(transaction, [employee]);
    return toEmployeeDetails(employee, today);
  });
}
