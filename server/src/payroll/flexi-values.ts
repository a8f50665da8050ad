import { round } from 'es-toolkit';
import { z } from 'zod';
import type { FlexiRow } from './flexi-http';

const EXTERNAL_ID_PREFIX = 'ext:TAPSHEET:';

/** Flexi appends an offset to a date and sends an empty one as ''. */
export const flexiDateSchema = z
  .string()
  .default('')
  .transform(date => date.slice(0, 10));

export const storedRowSchema = z.object({
  id: z.string(),
  'external-ids': z.array(z.string()).default([]),
});
type StoredRow = z.infer<typeof storedRowSchema>;

/** A row that Tapsheet wrote. */
export type OwnRow<Row = StoredRow> = Row & { externalId: string };

/** Flexi's hours and amounts have two decimals. */
export function formatDecimal(value: number): string {
  return String(round(value, 2));
}

export function buildExternalId(employeeId: string, ...keyParts: string[]): string {
  return EXTERNAL_ID_PREFIX + [employeeId, ...keyParts].join(':');
}

/** Groups by employee id, and omits the rows that were entered in Flexi or by another system. */
export function groupOwnRows<Row extends StoredRow>(rows: Row[]): Map<string, OwnRow<Row>[]> {
  const rowsByEmployeeId = new Map<string, OwnRow<Row>[]>();
  for (const row of rows) {
    const externalId = row['external-ids'].find(id => id.startsWith(EXTERNAL_ID_PREFIX));
    if (externalId) {
      const [employeeId = ''] = externalId.slice(EXTERNAL_ID_PREFIX.length).split(':');
      const earlierRows = rowsByEmployeeId.get(employeeId) ?? [];
      rowsByEmployeeId.set(employeeId, [...earlierRows, { ...row, externalId }]);
    }
  }
  return rowsByEmployeeId;
}

/** Builds the rows that delete each of `storedRows` that `currentRows` does not replace. */
export function buildDeletions(storedRows: OwnRow[], currentRows: FlexiRow[]): FlexiRow[] {
  return storedRows
    .filter(row => !currentRows.some(({ id }) => id === row.externalId))
    .map(row => ({ id: row.externalId, '@action': 'delete' }));
}

export function getPeriodFields(month: string): { rok: string; mesic: string } {
  return { rok: month.slice(0, 4), mesic: String(Number(month.slice(5))) };
}
