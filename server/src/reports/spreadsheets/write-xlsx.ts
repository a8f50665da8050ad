import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import ExcelJS, { type Style, type Workbook } from 'exceljs';
import type { ColumnType, ReportTable } from './report-tables';

const FORMAT_BY_COLUMN_TYPE: Record<ColumnType, { width: number; style: Partial<Style> }> = {
  code: { width: 14, style: { numFmt: '@' } },
  name: { width: 28, style: { numFmt: '@' } },
  integer: { width: 14, style: { numFmt: '0' } },
  hours: { width: 16, style: { numFmt: '0.00' } },
  money: { width: 16, style: { numFmt: '#,##0.00' } },
};
const HEADER_HEIGHT = 36;
const HEADER_STYLE: Partial<Style> = {
  font: { name: 'Calibri', size: 11, bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFDCEBDD' } },
  alignment: { vertical: 'top', wrapText: true },
};

function addWorksheet(workbook: Workbook, { title, columns, rows }: ReportTable): void {
  const worksheet = workbook.addWorksheet(title, {
    views: [{ state: 'frozen', xSplit: 2, ySplit: 1 }],
  });
  worksheet.columns = columns.map(column => FORMAT_BY_COLUMN_TYPE[column.type]);
  worksheet.autoFilter = { from: 'A1', to: { row: rows.length + 1, column: columns.length } };
  const headerRow = worksheet.addRow(columns.map(column => column.title));
  headerRow.height = HEADER_HEIGHT;
  headerRow.eachCell(cell => {
    cell.style = HEADER_STYLE;
  });
  rows.forEach(row => worksheet.addRow(row).commit());
  worksheet.commit();
}

/** Text is stored as string cells, which Excel never evaluates. */
export async function writeXlsx(tables: ReportTable[]): Promise<Uint8Array> {
  const stream = new PassThrough();
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  workbook.creator = 'Tapsheet';
  tables.forEach(table => addWorksheet(workbook, table));
  const [bytes] = await Promise.all([buffer(stream), workbook.commit()]);
  return bytes;
}
