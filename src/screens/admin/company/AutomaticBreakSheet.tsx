import { dateSchema } from '@tapsheet/core/model/primitives';
import { getDefaultValidFrom } from '@tapsheet/core/use-cases/employees/employee-changes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { DateField } from '../../../components/inputs/DateField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { useSaveCompany } from './useSaveCompany';

const formSchema = z.object({
  isEnabled: z.boolean(),
  isForEveryone: z.boolean(),
  validFrom: dateSchema,
});

export function AutomaticBreakSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const wasEnabled = useSession().company.defaultHasAutomaticBreak ?? false;
  const today = useToday();
  const saveCompany = useSaveCompany();
  const form = useZodForm(formSchema, {
    isEnabled: wasEnabled,
    isForEveryone: false,
    validFrom: getDefaultValidFrom(today),
  });
  const isForEveryone = useWatch({ control: form.control, name: 'isForEveryone' });

  // Saving an unchanged `isEnabled` must not overwrite the settings of individual employees.
  function changeIsEnabled(isEnabled: boolean): void {
    form.setValue('isEnabled', isEnabled, { shouldDirty: true });
    form.setValue('isForEveryone', isEnabled !== wasEnabled);
  }

  return (
    <FormSheet
      title={t('admin.automaticBreak.title')}
      form={form}
      onSubmit={({ isEnabled, validFrom }) =>
        saveCompany({
          defaultHasAutomaticBreak: isEnabled,
          automaticBreakFrom: isForEveryone ? validFrom : undefined,
        })
      }
      onClose={onClose}
    >
      <Text tone="neutral">{t('admin.automaticBreak.explanation')}</Text>
      <RowGroup>
        <FormField form={form} name="isEnabled">
          {field => (
            <SwitchRow
              label={t('admin.automaticBreak.enable')}
              value={field.value}
              onChange={changeIsEnabled}
            />
          )}
        </FormField>
        <FormField form={form} name="isForEveryone">
          {field => (
            <SwitchRow
              label={t('admin.automaticBreak.everyone')}
              hint={t('admin.automaticBreak.everyoneHint')}
              {...field}
            />
          )}
        </FormField>
      </RowGroup>
      {isForEveryone && (
        <FormField form={form} name="validFrom">
          {field => (
            <DateField
              label={t('admin.automaticBreak.validFrom')}
              hint={t('admin.openMonthsHint')}
              {...field}
            />
          )}
        </FormField>
      )}
    </FormSheet>
  );
}
