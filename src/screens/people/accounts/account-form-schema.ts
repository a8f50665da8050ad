import { idSchema, nameSchema } from '@tapsheet/core/model/primitives';
import { passwordSchema, userSchema, type Role, type User } from '@tapsheet/core/model/user';
import { z } from 'zod';

/** The `account` field of a form. A null `role` means that the person does not sign in. */
export interface AccountValues extends Pick<User, 'email' | 'centreIds' | 'canEdit'> {
  role: Role | null;
  /** Absent when the form asks for no password: for an existing account, and in the demo. */
  password?: string;
}

export const accountValuesSchema = userSchema
  .pick({ role: true, email: true, centreIds: true, canEdit: true })
  .extend({ password: passwordSchema.optional() })
  .refine(({ role, centreIds }) => role !== 'supervisor' || centreIds.length > 0, {
    path: ['centreIds'],
    error: 'people.accounts.centresRequired',
  });

export const accountFormSchema = z
  .object({
    employeeId: idSchema.nullable(),
    name: z
      .string()
      .trim()
      .transform(name => name || null)
      .pipe(nameSchema.nullable()),
    account: accountValuesSchema,
  })
  .refine(({ account, employeeId }) => account.role !== 'employee' || employeeId !== null, {
    path: ['employeeId'],
    error: 'people.accounts.employeeRequired',
  });

export function getEmptyAccountValues(isDemo: boolean): Omit<AccountValues, 'role'> {
  return { email: '', centreIds: [], canEdit: false, ...(!isDemo && { password: '' }) };
}
