import { chipInputSchema, type ChipInput } from '@tapsheet/core/api/chips';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { SelectField } from '../../../components/inputs/SelectField';
import { useEmployeeOptions } from '../../../hooks/useEmployeeOptions';
import { useEnrolChipMutation } from '../../../redux/api/chip-endpoints';

const formSchema = chipInputSchema.extend({ employeeId: z.string().min(1) });

interface ReissueChipSheetProps {
  uid: string;
  onClose: () => void;
}

export function ReissueChipSheet({ uid, onClose }: ReissueChipSheetProps): ReactElement {
  const { t } = useTranslation();
  const [enrolChip] = useEnrolChipMutation();
  const employeeOptions = useEmployeeOptions();
  const form = useZodForm(formSchema, { uid, employeeId: '' });

  async function reissueChip(input: ChipInput): Promise<void> {
    await enrolChip(input).unwrap();
    showSuccessToast(t('people.enrolment.saved', { count: 1 }));
  }

  return (
    <FormSheet
      title={t('people.chips.reissueTitle', { uid })}
      form={form}
      submitLabel={t('people.chips.reissue')}
      onSubmit={reissueChip}
      onClose={onClose}
    >
      <FormField form={form} name="employeeId">
        {field => (
          <SelectField
            label={t('people.chips.newHolder')}
            icon={User}
            options={employeeOptions}
            {...field}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
