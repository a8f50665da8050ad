import type { LoginInput } from '@tapsheet/core/api/auth';
import { DomainError } from '@tapsheet/core/errors';
import type { User } from '@tapsheet/core/model/user';
import type { AuthRepository } from '@tapsheet/core/repositories/database';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import { once } from 'es-toolkit';

export function createCredentialVerifier(
  auth: AuthRepository,
  host: HostServices,
): (input: LoginInput) => Promise<User> {
  const getDummyHash = once(() => host.passwordHasher.hashPassword(host.createId()));

  return async ({ email, password }) => {
    const credentials = await auth.findCredentials(email);
    // An unknown e-mail costs one verification too, so response time does not reveal accounts.
    const passwordHash = credentials?.passwordHash ?? (await getDummyHash());
    const isPasswordValid = await host.passwordHasher.verifyPassword(password, passwordHash);
    if (!credentials || !isPasswordValid) {
      throw new DomainError('invalidCredentials', 'email or password is incorrect');
    }
    return credentials.user;
  };
}
