import { MAX_REASON_LENGTH } from '@tapsheet/core/model/primitives';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormField';
import type { ZodForm } from '../../../components/forms/useZodForm';

interface ReasonFieldProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  name: FieldPathByValue<Input, string>;
}

export function ReasonField<Input extends FieldValues, Output>(
  props: ReasonFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('common.reason')}
      placeholder={t('attendance.fields.reasonPlaceholder')}
      icon={MessageSquareText}
      maxLength={MAX_REASON_LENGTH}
    />
  );
}
