import type { ImportField, ImportValues, RowError } from '@tapsheet/core/api/employee-import';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

const DATE_FIELDS: ImportField[] = ['employedFrom', 'employedUntil', 'validFrom'];

interface ImportTexts {
  /** Empty for a field that `values` lacks. */
  formatValue(values: ImportValues, field: ImportField): string;
  describeError(error: RowError): string;
}

export function useImportTexts(): ImportTexts {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney, formatWeekday } = useFormatters();

  function formatValue(values: ImportValues, field: ImportField): string {
    const value = values[field];
    if (typeof value === 'string') {
      return DATE_FIELDS.includes(field) ? formatDate(value) : value;
    }
    if (typeof value === 'number') {
      return field === 'hourlyRate' ? formatMoney(value, 2) : formatDuration(value);
    }
    if (typeof value === 'boolean') {
      return t(value ? 'files.import.yes' : 'files.import.no');
    }
    return value?.map(formatWeekday).join(', ') ?? '';
  }

  function describeError({ code, field, column, value, conflict }: RowError): string {
    // Other errors quote the cell. This one is found after parsing, so its value is an ISO date.
    const valueText = code === 'invalidDateRange' ? formatDate(value) : value;
    const cause = t(`files.import.causes.${code}`, { value: valueText, conflict });
    return field ? `${column ?? t(`files.import.fields.${field}`)}: ${cause}` : cause;
  }

  return { formatValue, describeError };
}
