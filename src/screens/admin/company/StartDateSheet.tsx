import { dateSchema } from '@tapsheet/core/model/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { DateField } from '../../../components/inputs/DateField';
import { useToday } from '../../../hooks/useNow';
import { useSaveCompany } from './useSaveCompany';

const formSchema = z.object({ trackingStartDate: dateSchema });

export function StartDateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveCompany = useSaveCompany();
  const form = useZodForm(formSchema, { trackingStartDate: today });
  return (
    <FormSheet
      title={t('admin.company.startDateTitle')}
      form={form}
      onSubmit={saveCompany}
      onClose={onClose}
    >
      <FormField form={form} name="trackingStartDate">
        {field => (
          <DateField
            label={t('admin.company.startDate')}
            hint={t('admin.company.startDateHint')}
            {...field}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
