import type { Device } from './device';
import type { User } from './user';

/** One sign-in. Exactly one of `userId` and `deviceId` is set. */
export interface Session {
  id: string;
  userId: string | null;
  deviceId: string | null;
  refreshTokenHash: string;
  /** Null for a terminal, whose session ends only by revocation. */
  expiresAt: string | null;
}

export type Caller = { kind: 'user'; user: User } | { kind: 'terminal'; device: Device };
