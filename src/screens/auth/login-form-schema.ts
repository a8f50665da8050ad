import { loginInputSchema } from '@tapsheet/core/api/auth';
import { z } from 'zod';

function normalizeServerUrl(inputUrl: string): string {
  const url = inputUrl.replace(/\/+$/, '');
  return inputUrl.includes('://') ? url : `https://${url}`;
}

export const loginFormSchema = loginInputSchema.extend({
  serverUrl: z
    .string()
    .trim()
    .min(1, { abort: true })
    .overwrite(normalizeServerUrl)
    .regex(/^https?:\/\/[^\s/@?#]+(\/[^\s?#]*)?$/i, 'auth.invalidServerUrl'),
});
