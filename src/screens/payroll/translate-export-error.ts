import type { PayrollRow } from '@tapsheet/core/api/payroll';
import { findExportErrorCode } from '@tapsheet/core/model/export-error';
import type { TFunction } from 'i18next';

/** A known cause in the user's language, or else the business system's own text. */
export function translateExportError(
  t: TFunction,
  { exportError, personalNo }: PayrollRow,
): string | null {
  const code = exportError && findExportErrorCode(exportError);
  return code ? t(`payroll.exportErrors.${code}`, { personalNo }) : exportError;
}
