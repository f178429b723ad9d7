import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {CODE_LENGTH, MAX_LENGTHS, PASSWORD_LENGTH} from '@domain/limits';

type AccountSchemas = Record<
  'email' | 'existingPassword' | 'newPassword' | 'code',
  z.ZodType<string, string>
>;

/** Stricter than the server, which also accepts a host name without a dot: here that is a typing error. */
const DOTTED_DOMAIN = /@.+\../;

function createAccountSchemas(t: TFunction<'account'>): AccountSchemas {
  const {min, max} = PASSWORD_LENGTH;
  const invalidEmail = t('validation.emailInvalid');
  const password = z.string().max(max, t('validation.passwordTooLong', {max}));
  return {
    email: z
      .string()
      .trim()
      .toLowerCase()
      .min(1, t('validation.emailRequired'))
      .max(MAX_LENGTHS.email, invalidEmail)
      .regex(z.regexes.html5Email, invalidEmail)
      .regex(DOTTED_DOMAIN, invalidEmail),
    existingPassword: password.min(1, t('validation.passwordRequired')),
    newPassword: password.min(min, t('validation.passwordTooShort', {min})),
    code: z.string().length(CODE_LENGTH, t('validation.codeIncomplete')),
  };
}

export function useAccountSchemas(): AccountSchemas {
  const {t} = useTranslation('account');
  return useMemo(() => createAccountSchemas(t), [t]);
}
