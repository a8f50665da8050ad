import type { ReactElement } from 'react';
import {
  useController,
  type FieldError,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import type { TranslationKey } from '../../i18n/create-i18n';
import type { ZodForm } from './useZodForm';

// A message that is not a translation key is a technical one from a core schema.
function useErrorText(error: FieldError | undefined): string | undefined {
  const { t, i18n } = useTranslation();
  if (!error) {
    return undefined;
  }
  const key = error.message as TranslationKey;
  return i18n.exists(error.message ?? '') ? t(key) : t('common.validation.invalid');
}

interface FormFieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  form: ZodForm<Input, Output>;
  name: Name;
  children: (field: {
    value: FieldPathValue<Input, Name>;
    onChange: (value: FieldPathValue<Input, Name>) => void;
    error: string | undefined;
  }) => ReactElement;
}

/** Connects a control that takes `value`, `onChange` and `error` to a form. */
export function FormField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  children,
}: FormFieldProps<Input, Output, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = useErrorText(fieldState.error);
  return children({ value: field.value, onChange: field.onChange, error });
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  form: ZodForm<Input, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = useErrorText(fieldState.error);
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  );
}
