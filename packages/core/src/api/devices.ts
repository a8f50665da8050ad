import { z } from 'zod';
import { deviceSchema } from '../model/device';
import { tokensSchema } from './auth';

export const deviceSettingsSchema = deviceSchema.pick({
  name: true,
  mode: true,
  centreIds: true,
  photoOn: true,
  gpsOn: true,
  jobRequired: true,
});

const optionalFieldsSchema = deviceSettingsSchema
  .extend({ adminPinHash: deviceSchema.shape.adminPinHash })
  .partial();

export const deviceInputSchema = optionalFieldsSchema.required({ name: true, mode: true }).extend({
  /** The earlier terminal registration of the same tablet. An unknown id is ignored. */
  replacedDeviceId: deviceSchema.shape.id.optional(),
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const deviceChangesSchema = optionalFieldsSchema.omit({ mode: true });
export type DeviceChanges = z.infer<typeof deviceChangesSchema>;

/** Only a terminal on a server gets tokens. */
export const deviceRegistrationSchema = tokensSchema.partial().extend({ device: deviceSchema });
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export const deviceViewSchema = deviceSchema.omit({ adminPinHash: true }).extend({
  /** The name of the user whose phone registered itself. */
  userName: z.string().nullable(),
  /** A terminal that has stopped reporting. A phone reports only while the app is open. */
  isOffline: z.boolean(),
});
export type DeviceView = z.infer<typeof deviceViewSchema>;
