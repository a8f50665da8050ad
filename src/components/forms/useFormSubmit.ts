import type { FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { toApiFailure, type FailureCode } from '../../services/api/api-failure';
import type { ZodForm } from './useZodForm';

export interface FormSubmitOptions<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  /** Rejects when the write fails; the form then keeps its input and shows the error. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Refusals that belong beside a field, such as `{ codeInUse: 'code' }`. */
  fieldByErrorCode?: Partial<Record<FailureCode, FieldPath<Input>>>;
}

/** Validates and submits a form. The result's `error` is a failure that no field shows. */
export function useFormSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
  fieldByErrorCode,
}: FormSubmitOptions<Input, Output>): AsyncAction {
  async function submitValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const { code } = toApiFailure(error);
      const fieldName = fieldByErrorCode?.[code];
      if (!fieldName) {
        throw error;
      }
      form.setError(fieldName, { message: `errors.${code}` }, { shouldFocus: true });
    }
  }

  return useAsyncAction(() => form.handleSubmit(submitValues)());
}
