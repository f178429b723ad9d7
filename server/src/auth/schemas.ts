import {z} from '@hono/zod-openapi';
import {idSchema, textSchema} from '../http/fieldSchemas.js';
import {profileSchema} from '../profile/schemas.js';

// The HTML rule admits every address that a browser's email field admits.
const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Expected an email address')
  .refine(value => /@.+\./.test(value), 'Expected a domain such as example.com')
  .openapi({format: 'email'});
const newPassword = textSchema.min(8).max(128);
const existingPassword = textSchema.min(1).max(128);
const code = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Expected 6 digits');

export const registerInputSchema = z
  .object({
    email,
    password: newPassword,
    locale: z
      .string()
      .max(64)
      .optional()
      .describe('A language tag such as fr-CH; falls back to en'),
  })
  .openapi('RegisterInput');

export const registrationSchema = z
  .object({registrationId: idSchema})
  .openapi('Registration');

export const verifyInputSchema = z
  .object({registrationId: idSchema, code})
  .openapi('VerifyInput');

export const loginInputSchema = z
  .object({email, password: existingPassword})
  .openapi('LoginInput');

export const refreshInputSchema = z
  .object({refreshToken: z.string().min(1).max(512)})
  .openapi('RefreshInput');

export const forgotInputSchema = z.object({email}).openapi('ForgotInput');

export const resetInputSchema = z
  .object({email, code, password: newPassword})
  .openapi('ResetInput');

export const deleteAccountInputSchema = z
  .object({password: existingPassword})
  .openapi('DeleteAccountInput');

export const tokensSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .openapi('Tokens');

export const sessionSchema = z
  .object({...tokensSchema.shape, profile: profileSchema})
  .openapi('Session');

export type RegisterInput = z.infer<typeof registerInputSchema>;
export type VerifyInput = z.infer<typeof verifyInputSchema>;
export type LoginInput = z.infer<typeof loginInputSchema>;
export type ResetInput = z.infer<typeof resetInputSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type Session = z.infer<typeof sessionSchema>;
