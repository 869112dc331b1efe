import * as z from 'zod';
import { LANGUAGES } from '../languages.ts';
import { email, id, name, password, storableString, token } from '../values.ts';
import { ACCOUNT_KINDS } from './terms.ts';

export const userSchema = z.object({
  id,
  email: z.string(),
  name: z.string(),
  kind: z.enum(ACCOUNT_KINDS),
  language: z.enum(LANGUAGES),
  isPrivate: z.boolean(),
  isModerator: z.boolean(),
  /** Without one, the user signs in by emailed code. */
  hasPassword: z.boolean(),
  emailConfirmed: z.boolean(),
  /** The address was invited but not proven: only the confirmation step is open. */
  mustConfirm: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  /** Absent for a browser, which gets it as a cookie. */
  refreshToken: z.string().optional(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signUpInput = z.object({
  email,
  /** May be left out with an `inviteToken`, which proves the mailbox. */
  password: password.optional(),
  name,
  kind: z.enum(ACCOUNT_KINDS),
  inviteToken: token.optional(),
  isPrivate: z.boolean().optional(),
});
export type SignUpInput = z.infer<typeof signUpInput>;

export const signUpPolicySchema = z.object({ requiresInvitation: z.boolean() });
export type SignUpPolicy = z.infer<typeof signUpPolicySchema>;

export const signInInput = z.object({ email, password: storableString.min(1).max(1024) });
export type SignInInput = z.infer<typeof signInInput>;

export const refreshInput = z.object({ refreshToken: token.optional() });
export type RefreshInput = z.infer<typeof refreshInput>;

export const emailedCode = z
  .string()
  .overwrite(typed => typed.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'code');

export const confirmEmailInput = z.object({ code: emailedCode });
export type ConfirmEmailInput = z.infer<typeof confirmEmailInput>;

export const addressInput = z.object({ email });
export type AddressInput = z.infer<typeof addressInput>;

export const addressProof = z.object({ email, code: emailedCode });
export type AddressProof = z.infer<typeof addressProof>;

export const resetPasswordInput = addressProof.extend({ password });
export type ResetPasswordInput = z.infer<typeof resetPasswordInput>;

export const deviceTokenInput = z.object({ token: token.max(1024) });
export type DeviceTokenInput = z.infer<typeof deviceTokenInput>;
