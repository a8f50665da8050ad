export interface PinHasher {
  /** Returns a salted, self-describing hash that any device can verify offline. */
  hashPin(pin: string): Promise<string>;
  /** Resolves false for a wrong `pin` and for a `pinHash` in an unknown format. */
  verifyPin(pin: string, pinHash: string): Promise<boolean>;
}
