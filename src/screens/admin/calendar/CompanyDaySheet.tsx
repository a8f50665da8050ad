import type { CalendarOverride } from '@tapsheet/core/model/company';
import { dateSchema, nameSchema } from '@tapsheet/core/model/primitives';
import { isHoliday } from '@tapsheet/core/timesheet/holidays';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField, FormTextField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { DateField } from '../../../components/inputs/DateField';
import { Text } from '../../../components/text/Text';
import { useSetCalendarDayMutation } from '../../../redux/api/company-endpoints';

interface CompanyDaySheetProps {
  initialDate: string;
  overrides: CalendarOverride[];
  onAdded: (date: string) => void;
  onClose: () => void;
}

export function CompanyDaySheet({
  initialDate,
  overrides,
  onAdded,
  onClose,
}: CompanyDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const [setCalendarDay] = useSetCalendarDayMutation();
  const formSchema = z.object({
    date: dateSchema.refine(date => !isHoliday(date, overrides), 'admin.calendar.alreadyHoliday'),
    name: nameSchema,
  });
  const form = useZodForm(formSchema, { date: initialDate, name: '' });

  async function addDay(values: z.infer<typeof formSchema>): Promise<void> {
    await setCalendarDay({ ...values, isHoliday: true }).unwrap();
    showSuccessToast(t('common.saved'));
    onAdded(values.date);
  }

  return (
    <FormSheet
      title={t('admin.calendar.companyDay')}
      form={form}
      onSubmit={addDay}
      onClose={onClose}
    >
      <Text tone="neutral">{`${t('admin.calendar.restore.message')} ${t('admin.openMonthsHint')}`}</Text>
      <FormField form={form} name="date">
        {field => <DateField label={t('admin.calendar.date')} {...field} />}
      </FormField>
      <FormTextField form={form} name="name" label={t('admin.fields.name')} icon={Tag} />
    </FormSheet>
  );
}
