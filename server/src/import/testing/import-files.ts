import { Workbook } from 'exceljs';
import { parseEmployeeFile } from '../parse-employee-file';

export function parseLines(...lines) {
  return parseEmployeeFile(Buffer.from(lines.join('\n')));
}

/** `editWorksheet` runs after `rows` are added. */
export async function buildXlsx(rows, editWorksheet = undefined) {
  const workbook = new Workbook();
  const worksheet = workbook.addWorksheet('Staff');
  worksheet.addRows(rows);
  editWorksheet?.(worksheet);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
