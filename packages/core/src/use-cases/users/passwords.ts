import type { PasswordChange } from '../../api/auth';
import { DomainError } from '../../errors';
import type { User } from '../../model/user';
import { requireUser } from '../access';
import type { CompanyContext, UseCaseContext } from '../context';

/** Stores `user` with a new password and ends all of that user's sessions. */
export async function replacePassword(
  { passwordHasher, repositories }: Pick<CompanyContext, 'passwordHasher' | 'repositories'>,
  user: User,
  password: string,
): Promise<void> {
  const passwordHash = await passwordHasher.hashPassword(password);
  await repositories.runInTransaction(async ({ users, sessions }) => {
    await users.update(user);
    await users.setPasswordHash(user.id, passwordHash);
    await sessions.removeByUser(user.id);
  });
}

export async function changeOwnPassword(
  context: UseCaseContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<User> {
  const user = { ...requireUser(context.caller), mustChangePassword: false };
  const passwordHash = await context.repositories.users.getPasswordHash(user.id);
  if (!(await context.passwordHasher.verifyPassword(currentPassword, passwordHash))) {
    throw new DomainError('wrongPassword', 'currentPassword is incorrect');
  }
  if (newPassword === currentPassword) {
    throw new DomainError('passwordUnchanged', 'newPassword must differ from currentPassword');
  }
  await replacePassword(context, user, newPassword);
  return user;
}
