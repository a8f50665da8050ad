import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../buttons/Button';
import { WriteStatus } from '../feedback/WriteStatus';
import { Text } from '../text/Text';
import { useFormSubmit, type FormSubmitOptions } from './useFormSubmit';

export interface SubmitFooterProps<Input extends FieldValues, Output> extends FormSubmitOptions<
  Input,
  Output
> {
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
}

export function SubmitFooter<Input extends FieldValues, Output>({
  submitLabel,
  isDestructive,
  ...options
}: SubmitFooterProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { errors } = useFormState({ control: options.form.control });
  const { runAction, isRunning, error } = useFormSubmit(options);
  return (
    <>
      <WriteStatus error={error} />
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" tone="danger" align="center">
          {t('common.checkFields')}
        </Text>
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isRunning}
        isDisabled={!isOnline}
        onPress={runAction}
      />
    </>
  );
}
