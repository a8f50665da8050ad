import { DomainError } from '../../errors';

/** Throws `staleEdit` when `changes` is for an older version, or overlooks a deletion. */
export function requireCurrentVersion(
  stored: { id: string; version: number; deleted: boolean },
  changes: { version?: number; deleted?: boolean },
): void {
  if (changes.version !== undefined && changes.version !== stored.version) {
    throw new DomainError(
      'staleEdit',
      `version of "${stored.id}" is ${stored.version}, received ${changes.version}`,
    );
  }
  if (stored.deleted && changes.deleted !== false) {
    throw new DomainError('staleEdit', `"${stored.id}" is deleted; deleted: false restores it`);
  }
}
