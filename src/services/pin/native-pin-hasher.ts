import { randomUUID } from 'expo-crypto';
import { NativeSystem } from '../../specs/NativeSystem';
import type { PinHasher } from './pin-hasher';

const ITERATION_COUNT = 100_000;

// The six-digit limit keeps a malformed iteration count from blocking the PIN pad for minutes.
const PIN_HASH_PATTERN = /^pbkdf2-sha256:([1-9]\d{0,5}):([^:]+):([0-9a-f]{64})$/;

export const nativePinHasher: PinHasher = {
  hashPin: async pin => {
    const salt = randomUUID();
    const key = await NativeSystem.deriveKey(pin, salt, ITERATION_COUNT);
    return `pbkdf2-sha256:${ITERATION_COUNT}:${salt}:${key}`;
  },
  verifyPin: async (pin, pinHash) => {
    const [, iterationCount, salt, expectedKey] = PIN_HASH_PATTERN.exec(pinHash) ?? [];
    // Android's PBKDF2 throws on an empty password.
    if (salt === undefined || pin === '') {
      return false;
    }
    return (await NativeSystem.deriveKey(pin, salt, Number(iterationCount))) === expectedKey;
  },
};
