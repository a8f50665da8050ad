import { DomainError } from '@tapsheet/core/errors';
import { compact, maxBy } from 'es-toolkit';
import { findColumnKind, type ColumnKind } from './column-names';
import { MAX_LEADING_ROWS, type TableRow } from './table';

export interface Column {
  index: number;
  title: string;
}

export type Columns = Partial<Record<ColumnKind, Column>>;

/** Finds the leading row with the most known headers: the personal number and at least one more. */
export function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const candidates = rows
    .slice(0, MAX_LEADING_ROWS)
    .map(row => ({
      row,
      kinds: new Set(compact(row.cells.map(cell => findColumnKind(cell.text)))),
    }))
    .filter(({ kinds }) => kinds.has('personalNo') && kinds.size > 1);
  return maxBy(candidates, ({ kinds }) => kinds.size)?.row;
}

/** Gives "Jméno" and "Středisko" the narrower meaning that a neighbouring column implies. */
function narrowKind(kind: ColumnKind, kinds: Set<ColumnKind | undefined>): ColumnKind {
  if (kind === 'name' && kinds.has('surname') && !kinds.has('givenName')) {
    return 'givenName';
  }
  if (kind === 'centre' && kinds.has('centreName')) {
    return 'centreCode';
  }
  return kind === 'centreName' ? 'centre' : kind;
}

/** Throws `duplicateColumn` when two headers mean the same. */
export function mapColumns({ cells }: TableRow): { columns: Columns; ignoredColumns: string[] } {
  const kinds = new Set(cells.map(cell => findColumnKind(cell.text)));
  const columns: Columns = {};
  const ignoredColumns: string[] = [];
  for (const [index, { text: title }] of cells.entries()) {
    const headerKind = findColumnKind(title);
    if (headerKind === undefined) {
      ignoredColumns.push(title);
      continue;
    }
    const kind = narrowKind(headerKind, kinds);
    const earlierTitle = columns[kind]?.title;
    if (earlierTitle !== undefined) {
      const message = `columns "${earlierTitle}" and "${title}" both mean ${kind}`;
      throw new DomainError('duplicateColumn', message, {
        column: earlierTitle,
        otherColumn: title,
      });
    }
    columns[kind] = { index, title };
  }
  return { columns, ignoredColumns: compact(ignoredColumns) };
}
