import { z } from 'zod';
import { idSchema } from './primitives';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const roleSchema = z.enum(['admin', 'supervisor', 'employee']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  email: emailSchema,
  /** Shown in edit logs: the linked employee's name, a given name, or else the e-mail. */
  name: z.string(),
  employeeId: idSchema.nullable(),
  role: roleSchema,
  /** The centres that a supervisor manages. Empty means none. */
  centreIds: z.array(idSchema),
  canEdit: z.boolean(),
  mustChangePassword: z.boolean(),
  /** A removed user is kept inactive, because edit logs refer to it. */
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;
