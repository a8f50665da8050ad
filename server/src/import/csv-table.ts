import { MAX_IMPORT_BYTES } from '@tapsheet/core/api/employee-import';
import { DomainError } from '@tapsheet/core/errors';
import { CsvError, parse } from 'csv-parse/sync';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import { findHeaderRow } from './header';
import {
  createRowLimitError,
  createTextCell,
  hasContent,
  MAX_COLUMNS,
  MAX_LEADING_ROWS,
  MAX_TABLE_ROWS,
  type Table,
  type TableRow,
} from './table';

/** The encodings in which Czech Excel saves text. A diacritic may first occur in the last row. */
const DETECTION_OPTIONS = {
  includeEncodings: ['utf-8', 'utf-16', 'windows-1250'],
  noMatchEncoding: 'windows-1250',
  maxBytes: MAX_IMPORT_BYTES,
};
const DELIMITERS = [';', ',', '\t', '|'];
/** Some programs export `="00042"` to stop Excel from dropping the zeros. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
/** `relax_quotes` joins the lines from a quote that is left open up to the next quote. */
const JOINED_LINES_PATTERN = /^"[^"\r\n]*[\r\n]/;

function createQuoteError(rowNumber: number): DomainError {
  return new DomainError('unclosedQuote', `row ${rowNumber} has an unclosed quote`, { rowNumber });
}

function toTableRow(fields: string[], rowNumber: number): TableRow {
  if (fields.some(field => JOINED_LINES_PATTERN.test(field))) {
    throw createQuoteError(rowNumber);
  }
  const cells = fields
    .slice(0, MAX_COLUMNS)
    .map(field => createTextCell(field.replace(TEXT_FORMULA_PATTERN, '$1')));
  return { rowNumber, cells };
}

/** Finds the delimiter that splits one of the first lines into known headers. */
function findDelimiter(text: string): string | undefined {
  const lines = text.split(/[\r\n]+/, MAX_LEADING_ROWS);
  return DELIMITERS.find(delimiter =>
    findHeaderRow(
      lines.map((line, index) => ({
        rowNumber: index + 1,
        cells: line.split(delimiter, MAX_COLUMNS).map(createTextCell),
      })),
    ),
  );
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  // Excel can append a million rows of bare delimiters, and the parser skips empty lines faster.
  const compactText = text.replace(new RegExp(`^[ ${delimiter}]+$`, 'gm'), '');
  try {
    parse(compactText, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record: (fields, { records, empty_lines }) => {
        rowNumber = records + empty_lines;
        const row = toTableRow(fields, rowNumber);
        if (hasContent(row.cells)) {
          rows.push(row);
        }
        if (records > MAX_TABLE_ROWS) {
          throw createRowLimitError();
        }
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? createQuoteError(rowNumber + 1) : error;
  }
  return rows;
}

/** Returns undefined when the file is not text or has no header row. */
export function readCsvTable(file: Buffer): Table | undefined {
  const { encoding } = chardet.detect(file, DETECTION_OPTIONS);
  if (encoding === null) {
    return undefined;
  }
  const text = decode(file, encoding);
  const delimiter = findDelimiter(text);
  return delimiter === undefined ? undefined : { delimiter, rows: parseRows(text, delimiter) };
}
