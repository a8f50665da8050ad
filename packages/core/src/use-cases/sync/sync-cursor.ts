import { toInstant } from '../../model/primitives';
import { MINUTE_MS } from '../../timesheet/local-time';
import { getToday, type UseCaseContext } from '../context';

/** Covers a row that commits after its `updatedAt`, and clock skew between server processes. */
const CURSOR_OVERLAP_MS = MINUTE_MS;

/** A 32-bit polynomial checksum, which keeps the cursor short for a device with many centres. */
function calculateChecksum(text: string): number {
  return [...text].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 2 ** 32, 0);
}

// The date is included because a transfer takes effect at midnight without a write to any row.
function getScopeChecksum(context: UseCaseContext): number {
  const { caller } = context;
  const scope =
    caller.kind === 'terminal'
      ? caller.device.centreIds
      : [caller.user.role, caller.user.employeeId, ...caller.user.centreIds];
  return calculateChecksum([getToday(context), ...scope].join());
}

/** Create the cursor before reading any row. */
export function createCursor(context: UseCaseContext): string {
  return `${context.clock.getNowMs()}-${getScopeChecksum(context)}`;
}

/** Returns the `updatedAt` after which rows are sent, or undefined when a snapshot is needed. */
export function findChangesStart(context: UseCaseContext, cursor: string): string | undefined {
  const [cursorMs = 0, checksum] = cursor.split('-').map(Number);
  const startMs = cursorMs - CURSOR_OVERLAP_MS;
  const isValid = checksum === getScopeChecksum(context) && startMs < context.clock.getNowMs();
  return isValid ? toInstant(startMs) : undefined;
}
