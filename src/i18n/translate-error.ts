import type { TFunction } from 'i18next';
import { toApiFailure } from '../services/api/api-failure';

/** The user's text for any thrown value. The error's `details` fill the text's placeholders. */
export function translateError(t: TFunction, error: unknown): string {
  const { code, details } = toApiFailure(error);
  return t(`errors.${code}`, { replace: details });
}
