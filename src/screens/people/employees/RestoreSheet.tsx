import type { EmployeeDetails } from '@tapsheet/core/api/employees';
import { dateSchema } from '@tapsheet/core/model/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { DateField } from '../../../components/inputs/DateField';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useUpdateEmployeeMutation } from '../../../redux/api/employee-endpoints';

const formSchema = z.object({ returnDate: dateSchema.nullable() });

interface RestoreSheetProps {
  employee: EmployeeDetails;
  onClose: () => void;
}

export function RestoreSheet({ employee, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const form = useZodForm(formSchema, { returnDate: today });

  async function restoreEmployee({ returnDate }: z.output<typeof formSchema>): Promise<void> {
    await updateEmployee({
      id: employee.id,
      archived: false,
      returnDate: returnDate ?? undefined,
    }).unwrap();
    showSuccessToast(t('people.archive.restored'));
  }

  return (
    <FormSheet
      title={t('people.archive.restoreTitle')}
      form={form}
      submitLabel={t('people.archive.restore')}
      onSubmit={restoreEmployee}
      onClose={onClose}
    >
      <Text tone="neutral">{t('people.archive.restoreMessage', { name: employee.name })}</Text>
      <FormField form={form} name="returnDate">
        {field => (
          <DateField
            label={t('people.archive.returnDate')}
            placeholder={t('people.archive.returnDatePlaceholder')}
            hint={t('people.archive.returnDateHint', {
              date: formatDate(employee.employedUntil ?? today),
            })}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
