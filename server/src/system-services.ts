import { randomUUID } from 'node:crypto';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import { argon2PasswordHasher } from './auth/password-hasher';

export const systemServices: Omit<HostServices, 'exportQueue'> = {
  clock: { getNowMs: () => Date.now() },
  createId: () => randomUUID(),
  passwordHasher: argon2PasswordHasher,
};
