import { deviceSettingsSchema } from '@tapsheet/core/api/devices';
import { z } from 'zod';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const PIN_ISSUE = { path: ['adminPin'], error: 'admin.deviceFields.invalidPin' };

const fieldsSchema = deviceSettingsSchema.extend({ adminPin: z.string() });
export type DeviceFormValues = z.infer<typeof fieldsSchema>;

/** A terminal needs a PIN. */
export const newDeviceFormSchema = fieldsSchema.refine(
  ({ mode, adminPin }) => mode === 'mobile' || PIN_PATTERN.test(adminPin),
  PIN_ISSUE,
);

/** An empty PIN keeps the current one. */
export const existingDeviceFormSchema = fieldsSchema.refine(
  ({ adminPin }) => adminPin === '' || PIN_PATTERN.test(adminPin),
  PIN_ISSUE,
);
