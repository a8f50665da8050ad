import type { LoginInput } from '@tapsheet/core/api/auth';
import { DomainError } from '@tapsheet/core/errors';
import { toInstant } from '@tapsheet/core/model/primitives';
import type { User } from '@tapsheet/core/model/user';
import type { Database } from '@tapsheet/core/repositories/database';
import { MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import { once } from 'es-toolkit';

const LOGIN_WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS = 10;
const MAX_ATTEMPTS_PER_ACCOUNT = 100;
/** The length of an IPv6 address. A proxy may forward any text, and the key is indexed. */
const MAX_ADDRESS_LENGTH = 45;

export type CredentialVerifier = (input: LoginInput, clientAddress: string) => Promise<User>;

/** Attempts are limited per account, never per address alone: a factory shares one address. */
export function createCredentialVerifier(
  { auth }: Database,
  host: HostServices,
): CredentialVerifier {
  const getDummyHash = once(() => host.passwordHasher.hashPassword(host.createId()));

  async function countAttempt(key: string, maxAttempts: number): Promise<void> {
    const nowMs = host.clock.getNowMs();
    const windowEndsAt = toInstant(nowMs + LOGIN_WINDOW_MINUTES * MINUTE_MS);
    if ((await auth.countLoginAttempt(key, toInstant(nowMs), windowEndsAt)) > maxAttempts) {
      throw new DomainError(
        'tooManyAttempts',
        `more than ${maxAttempts} failed attempts in ${LOGIN_WINDOW_MINUTES} minutes`,
      );
    }
  }

  return async ({ email, password }, clientAddress) => {
    const accountAndAddressKey = `${email} ${clientAddress.slice(0, MAX_ADDRESS_LENGTH)}`;
    await countAttempt(accountAndAddressKey, MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS);
    await countAttempt(email, MAX_ATTEMPTS_PER_ACCOUNT);

    const credentials = await auth.findCredentials(email);
    // An unknown e-mail costs one verification too, so response time does not reveal accounts.
    const passwordHash = credentials?.passwordHash ?? (await getDummyHash());
    const isPasswordValid = await host.passwordHasher.verifyPassword(password, passwordHash);
    if (!credentials || !isPasswordValid) {
      throw new DomainError('invalidCredentials', 'email or password is incorrect');
    }

    await auth.clearLoginAttempts(accountAndAddressKey);
    await auth.clearLoginAttempts(email);
    return credentials.user;
  };
}
