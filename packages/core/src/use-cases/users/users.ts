import { difference, uniq } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { UserChanges, UserInput } from '../../api/users';
import type { User } from '../../model/user';
import { sortBySurname } from '../../text';
import { requireAdmin } from '../access';
import { requireCentre } from '../catalogs/centres';
import { runWithCompanyLock } from '../company-lock';
import type { CompanyContext, UseCaseContext } from '../context';
import { requireUnarchivedEmployee } from '../employees/employee-lookups';
import { storePasswordHash } from './passwords';
import { requireOtherAdministrator, deactivateUser, requireActiveUser } from './user-changes';

/** Only a supervisor has centres and a choice of `canEdit`. */
function normalizeRights(user: User): User {
  return user.role === 'supervisor'
    ? { ...user, centreIds: uniq(user.centreIds) }
    : { ...user, centreIds: [], canEdit: user.role === 'admin' };
}

async function applyUserChanges(
  context: CompanyContext,
  storedUser: User,
  changes: Omit<UserChanges, 'password'>,
): Promise<User> {
  const storedName = storedUser.name === storedUser.email ? null : storedUser.name;
  const { name = storedName, ...fields } = changes;
  const user = normalizeRights({ ...storedUser, ...fields });
  for (const centreId of difference(user.centreIds, storedUser.centreIds)) {
    await requireCentre(context, centreId);
  }
  if (user.employeeId !== null) {
    const employee = await requireUnarchivedEmployee(context, user.employeeId);
    return { ...user, name: employee.name };
  }
  return { ...user, name: name ?? user.email };
}

export async function listUsers(context: UseCaseContext): Promise<ItemList<User>> {
  requireAdmin(context.caller);
  const users = await context.repositories.users.list();
  return { items: sortBySurname(users.filter(user => user.active)) };
}

export async function createUser(
  context: UseCaseContext,
  { password, ...fields }: UserInput,
): Promise<User> {
  requireAdmin(context.caller);
  const passwordHash = await context.passwordHasher.hashPassword(password);
  const defaultUser: User = {
    id: context.createId(),
    companyId: context.company.id,
    email: fields.email,
    name: fields.email,
    role: fields.role,
    employeeId: null,
    centreIds: [],
    canEdit: false,
    mustChangePassword: true,
    active: true,
  };
  return runWithCompanyLock(context, async transaction => {
    const user = await applyUserChanges(transaction, defaultUser, fields);
    await transaction.repositories.users.insert(user, passwordHash);
    return user;
  });
}

/** A new `password` ends the user's sessions. */
export async function updateUser(
  context: UseCaseContext,
  id: string,
  { password, ...fields }: UserChanges,
): Promise<User> {
  requireAdmin(context.caller);
  const isReset = password !== undefined;
  const passwordHash = isReset ? await context.passwordHasher.hashPassword(password) : undefined;
  const changes = isReset ? { mustChangePassword: true, ...fields } : fields;

  return runWithCompanyLock(context, async transaction => {
    const { repositories } = transaction;
    const storedUser = await requireActiveUser(repositories, id);
    if (changes.role !== undefined && changes.role !== 'admin') {
      await requireOtherAdministrator(transaction, storedUser);
    }
    const user = await applyUserChanges(transaction, storedUser, changes);
    await repositories.users.update(user);
    if (passwordHash !== undefined) {
      await storePasswordHash(repositories, id, passwordHash);
    }
    return user;
  });
}

export async function deleteUser(context: UseCaseContext, id: string): Promise<User> {
  requireAdmin(context.caller);
  return runWithCompanyLock(context, async transaction =>
    deactivateUser(transaction, await requireActiveUser(transaction.repositories, id)),
  );
}
