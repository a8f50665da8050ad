import { keyBy } from 'es-toolkit';
import { DomainError, requireFound } from '../../errors';
import type { Employee } from '../../model/employee';
import type { User } from '../../model/user';
import type { Repositories } from '../../repositories/repositories';
import type { CompanyContext } from '../context';

export async function requireActiveUser(repositories: Repositories, id: string): Promise<User> {
  const users = await repositories.users.list({ ids: [id] });
  return requireFound(
    users.find(user => user.active),
    'user',
    id,
  );
}

/** Copies the names of `employees` to their users, whose names the edit logs show. */
export async function renameLinkedUsers(
  { repositories }: CompanyContext,
  employees: Employee[],
): Promise<void> {
  const employeeById = keyBy(employees, employee => employee.id);
  for (const user of await repositories.users.list({ employeeIds: Object.keys(employeeById) })) {
    const name = employeeById[user.employeeId ?? '']?.name ?? user.name;
    if (name !== user.name) {
      await repositories.users.update({ ...user, name });
    }
  }
}

/** Throws `lastAdministrator` when `user` is the only one. The caller holds `company.lock`. */
export async function assertNotLastAdministrator(
  { repositories }: CompanyContext,
  user: User,
): Promise<void> {
  if (user.role !== 'admin') {
    return;
  }
  const users = await repositories.users.list();
  if (!users.some(({ id, role, active }) => active && role === 'admin' && id !== user.id)) {
    throw new DomainError('lastAdministrator', `user "${user.id}" is the last administrator`);
  }
}

/** Ends the sessions of `user` and prevents new ones. The caller holds `company.lock`. */
export async function deactivateUser(context: CompanyContext, user: User): Promise<User> {
  await assertNotLastAdministrator(context, user);
  const inactiveUser = { ...user, active: false };
  await context.repositories.users.update(inactiveUser);
  await context.repositories.sessions.removeByUser(user.id);
  return inactiveUser;
}
