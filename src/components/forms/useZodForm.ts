import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { TranslationKey } from '../../i18n/create-i18n';

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

function getIssueKey(issue: z.core.$ZodRawIssue): TranslationKey {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return 'common.validation.required';
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string' ? 'common.validation.tooShort' : 'common.validation.tooSmall';
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.tooBig';
  }
  if (issue.code === 'not_multiple_of') {
    return 'common.validation.tooManyDecimals';
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return 'common.validation.email';
  }
  return 'common.validation.invalid';
}

/** A form validated by `schema`. A custom message in the schema must be a translation key. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): ZodForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getIssueKey }),
    defaultValues,
  });
}
