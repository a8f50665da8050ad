import { stringify } from 'csv-stringify/sync';
import { round } from 'es-toolkit';
import type { ReportTable } from './report-tables';

/** Text that Excel would turn into a number or a date: `00042`, `1-2`, `12E3`, twelve digits. */
const CONVERTIBLE_TEXT_PATTERN = /^(?![1-9]\d{0,10}$)\d[\d .,:/Ee-]+$/;

/** Writes the dialect of Czech Excel: UTF-8 with a byte order mark, semicolons, decimal commas. */
export async function writeCsv({ columns, rows }: ReportTable): Promise<Uint8Array> {
  const csv = stringify([columns.map(column => column.title), ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\t\r\n]/,
    escape_formulas: true,
    cast: {
      number: value => ({
        value: String(round(value, 2)).replace('.', ','),
        escape_formulas: false,
      }),
      // Quotes do not stop the conversion. A trailing tab does, and needs no formula.
      string: text => (CONVERTIBLE_TEXT_PATTERN.test(text) ? `${text}\t` : text),
    },
  });
  return Buffer.from(csv);
}
