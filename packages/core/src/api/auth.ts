import { z } from 'zod';
import { companySchema } from '../model/company';
import { emailSchema, MAX_PASSWORD_LENGTH, passwordSchema, userSchema } from '../model/user';

export const loginInputSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type LoginInput = z.infer<typeof loginInputSchema>;

export const refreshInputSchema = z.object({ refreshToken: z.string().max(200) });

export const passwordChangeSchema = z.object({
  currentPassword: loginInputSchema.shape.password,
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const profileSchema = z.object({ user: userSchema, company: companySchema });
export type Profile = z.infer<typeof profileSchema>;

export const loginResultSchema = profileSchema.extend(tokensSchema.shape);
export type LoginResult = z.infer<typeof loginResultSchema>;
