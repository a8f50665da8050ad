import { z } from 'zod';
import { nameSchema } from '../model/primitives';
import { emailSchema, passwordSchema, userSchema } from '../model/user';

/** A `password` is temporary unless `mustChangePassword` is false. */
export const userChangesSchema = userSchema
  .omit({ id: true, companyId: true, active: true })
  .extend({
    password: passwordSchema,
    /** For a user without `employeeId`. Null makes the e-mail the name. */
    name: nameSchema.nullable(),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const userInputSchema = userChangesSchema.required({
  email: true,
  password: true,
  role: true,
});
export type UserInput = z.infer<typeof userInputSchema>;

export const passwordResetSchema = z.object({ email: emailSchema, password: passwordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;
