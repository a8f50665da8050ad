import { DomainError, type ErrorCode } from '../../errors';

interface UniqueConstraint<Row> {
  errorCode: ErrorCode;
  /** Returns null for a row that the constraint does not cover. */
  getValue(row: Row): string | null;
}

/** Mirrors a unique index: throws when upserting `newRows` would give two rows the same value. */
export function requireUnique<Row extends { id: string }>(
  storedRows: Row[],
  newRows: Row[],
  { errorCode, getValue }: UniqueConstraint<Row>,
): void {
  const rowById = new Map([...storedRows, ...newRows].map(row => [row.id, row]));
  const seenValues = new Set<string | null>();
  for (const row of rowById.values()) {
    const value = getValue(row);
    if (value !== null && seenValues.has(value)) {
      throw new DomainError(errorCode, `"${value}" is already in use`);
    }
    seenValues.add(value);
  }
}
