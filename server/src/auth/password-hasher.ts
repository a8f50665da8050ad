import { hash, verify } from '@node-rs/argon2';
import type { PasswordHasher } from '@tapsheet/core/use-cases/context';

/** Argon2id with the library's defaults: 19 MiB of memory and two passes. */
export const argon2PasswordHasher: PasswordHasher = {
  hashPassword: password => hash(password),
  verifyPassword: (password, passwordHash) => verify(passwordHash, password),
};
