import { DomainError, requireFound } from '../../errors';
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

/** Throws `lastAdministrator` when `user` is the only one. The caller holds `company.lock`. */
export async function requireOtherAdministrator(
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
  await requireOtherAdministrator(context, user);
  const inactiveUser = { ...user, active: false };
  await context.repositories.users.update(inactiveUser);
  await context.repositories.sessions.removeByUser(user.id);
  return inactiveUser;
}
