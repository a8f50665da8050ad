import { DomainError } from '@tapsheet/core/errors';
import { toInstant } from '@tapsheet/core/model/primitives';
import type { AuthRepository } from '@tapsheet/core/repositories/database';
import { MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import type { Clock } from '@tapsheet/core/use-cases/context';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS = 10;
const MAX_ATTEMPTS_PER_ACCOUNT = 100;
/** The length of an IPv6 address. A proxy may forward any text, and the key is indexed. */
const MAX_ADDRESS_LENGTH = 45;

/** Runs `checkPassword` unless the account is throttled. A rejection counts as a failed attempt. */
type PasswordThrottle = <Result>(
  email: string,
  clientAddress: string,
  checkPassword: () => Promise<Result>,
) => Promise<Result>;

/** Attempts are limited per account, never per address alone: a factory shares one address. */
export function createPasswordThrottle(auth: AuthRepository, clock: Clock): PasswordThrottle {
  async function countAttempt(key: string, maxAttempts: number): Promise<void> {
    const nowMs = clock.getNowMs();
    const windowEndsAt = toInstant(nowMs + WINDOW_MINUTES * MINUTE_MS);
    if ((await auth.countLoginAttempt(key, toInstant(nowMs), windowEndsAt)) > maxAttempts) {
      throw new DomainError(
        'tooManyAttempts',
        `more than ${maxAttempts} failed attempts in ${WINDOW_MINUTES} minutes`,
      );
    }
  }

  return async (email, clientAddress, checkPassword) => {
    const accountAndAddressKey = `${email} ${clientAddress.slice(0, MAX_ADDRESS_LENGTH)}`;
    await countAttempt(accountAndAddressKey, MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS);
    await countAttempt(email, MAX_ATTEMPTS_PER_ACCOUNT);
    const result = await checkPassword();
    await auth.clearLoginAttempts(accountAndAddressKey);
    await auth.clearLoginAttempts(email);
    return result;
  };
}
