import { keyBy, uniq } from 'es-toolkit';
import { requireFound } from '../../errors';
import type { Employee } from '../../model/employee';
import type { CompanyContext } from '../context';

/** Adds to each of `rows` the current name of the user who wrote it. */
export async function addUserNames<Row extends { userId: string }>(
  { repositories }: CompanyContext,
  rows: Row[],
): Promise<(Row & { userName: string })[]> {
  const ids = uniq(rows.map(row => row.userId));
  const usersById = keyBy(await repositories.users.list({ ids }), user => user.id);
  return rows.map(row => ({
    ...row,
    userName: requireFound(usersById[row.userId], 'user', row.userId).name,
  }));
}

/** Copies the names of `employees` to their users, whose names the edit logs show. */
export async function renameLinkedUsers(
  { repositories }: CompanyContext,
  employees: Employee[],
): Promise<void> {
  const employeesById = keyBy(employees, employee => employee.id);
  for (const user of await repositories.users.list({ employeeIds: Object.keys(employeesById) })) {
    const name = employeesById[user.employeeId ?? '']?.name ?? user.name;
    if (name !== user.name) {
      await repositories.users.update({ ...user, name });
    }
  }
}
