import { DomainError } from '@tapsheet/core/errors';
import { CsvError, parse } from 'csv-parse/sync';
import { decode } from 'iconv-lite';
import { detect } from 'jschardet';
import { findHeaderRow } from './header';
import {
  createRowLimitError,
  createTextCell,
  hasContent,
  MAX_LEADING_ROWS,
  MAX_TABLE_ROWS,
  type Table,
  type TableRow,
} from './table';

const ENCODINGS = ['UTF-8', 'windows-1250', 'UTF-16LE'];
/** Detection is slow, so it reads only this far past the first byte that is not ASCII. */
const ENCODING_SAMPLE_BYTES = 16 * 1024;
const DELIMITERS = [';', ',', '\t', '|'];
/** Some programs export `="00042"` to stop Excel from dropping the zeros. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

/** Finds the delimiter that splits one of the first lines into known headers. */
function findDelimiter(text: string): string | undefined {
  const lines = text.split(/[\r\n]+/, MAX_LEADING_ROWS);
  return DELIMITERS.find(delimiter =>
    findHeaderRow(
      lines.map((line, index) => ({
        rowNumber: index + 1,
        cells: line.split(delimiter).map(createTextCell),
      })),
    ),
  );
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record: (fields, { records, empty_lines }) => {
        rowNumber = records + empty_lines;
        const cells = fields.map(field =>
          createTextCell(field.replace(TEXT_FORMULA_PATTERN, '$1')),
        );
        if (hasContent(cells)) {
          rows.push({ rowNumber, cells });
        }
        if (rows.length > MAX_TABLE_ROWS) {
          throw createRowLimitError();
        }
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new DomainError('unclosedQuote', error.message, { rowNumber: rowNumber + 1 })
      : error;
  }
  return rows;
}

/** Returns undefined when the text has no header row. */
export function readCsvTable(file: Buffer): Table | undefined {
  const sample = file.subarray(0, file.findIndex(byte => byte > 0x7f) + ENCODING_SAMPLE_BYTES);
  const text = decode(file, detect(sample, { detectEncodings: ENCODINGS }).encoding ?? 'UTF-8');
  const delimiter = findDelimiter(text);
  return delimiter === undefined ? undefined : { delimiter, rows: parseRows(text, delimiter) };
}
