import type { PasswordChange } from '../../api/auth';
import type { PasswordReset } from '../../api/users';
import { DomainError } from '../../errors';
import type { User } from '../../model/user';
import type { Database } from '../../repositories/database';
import type { Repositories } from '../../repositories/repositories';
import { requireUser } from '../access';
import type { CompanyContext, PasswordHasher, UseCaseContext } from '../context';
import { requireActiveUser } from './user-changes';

/** Also ends all sessions of the user. */
export async function storePasswordHash(
  { users, sessions }: Repositories,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await users.setPasswordHash(userId, passwordHash);
  await sessions.removeByUser(userId);
}

async function setPermanentPassword(
  { passwordHasher, repositories }: Pick<CompanyContext, 'passwordHasher' | 'repositories'>,
  userId: string,
  password: string,
): Promise<User> {
  const passwordHash = await passwordHasher.hashPassword(password);
  return repositories.runInTransaction(async transaction => {
    // The user is read under the lock, so that this write cannot undo a demotion or a removal.
    await transaction.company.lock();
    const user = { ...(await requireActiveUser(transaction, userId)), mustChangePassword: false };
    await transaction.users.update(user);
    await storePasswordHash(transaction, userId, passwordHash);
    return user;
  });
}

export async function changeOwnPassword(
  context: UseCaseContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<User> {
  const { id } = requireUser(context.caller);
  const passwordHash = await context.repositories.users.getPasswordHash(id);
  if (!(await context.passwordHasher.verifyPassword(currentPassword, passwordHash))) {
    throw new DomainError('wrongPassword', 'currentPassword is incorrect');
  }
  if (newPassword === currentPassword) {
    throw new DomainError('passwordUnchanged', 'newPassword must differ from currentPassword');
  }
  return setPermanentPassword(context, id, newPassword);
}

/** For the server's operator, who has no session. */
export async function resetAdministratorPassword(
  database: Database,
  passwordHasher: PasswordHasher,
  { email, password }: PasswordReset,
): Promise<User> {
  const credentials = await database.auth.findCredentials(email);
  if (credentials?.user.role !== 'admin') {
    throw new DomainError('notFound', `no administrator has the e-mail "${email}"`);
  }
  const { id, companyId } = credentials.user;
  const repositories = database.getRepositories(companyId);
  return setPermanentPassword({ passwordHasher, repositories }, id, password);
}
