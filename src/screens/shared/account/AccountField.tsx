import type {ReactElement} from 'react';
import type {FieldPathByValue, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import type {TextFieldProps} from '@components/molecules/TextField';
import {PASSWORD_LENGTH} from '@domain/limits';
import type {RequestForm, TextValues} from './useRequestForm';

/** The keyboard, and the hints that password managers read. */
const INPUT_PROPS_BY_TYPE = {
  email: {
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
    inputMode: 'email',
    textContentType: 'username',
  },
  password: {isPassword: true, autoComplete: 'current-password'},
  newPassword: {
    isPassword: true,
    autoComplete: 'new-password',
    passwordRules: `minlength: ${PASSWORD_LENGTH.min};`,
  },
  keyword: {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  },
} satisfies Record<string, Partial<TextFieldProps>>;

interface AccountFieldProps<Values extends TextValues> {
  form: RequestForm<Values>;
  name: FieldPathByValue<Values, string>;
  type: keyof typeof INPUT_PROPS_BY_TYPE;
  label: string;
  hasLengthHint?: boolean;
  /** The field that the return key focuses. Without it, the key submits the form. */
  nextName?: Path<Values>;
}

export function AccountField<Values extends TextValues>({
  form,
  name,
  type,
  label,
  hasLengthHint,
  nextName,
}: AccountFieldProps<Values>): ReactElement {
  const {t} = useTranslation('account');
  const lengthHint = t('fields.passwordHint', {min: PASSWORD_LENGTH.min});
  return (
    <FormTextField
      {...INPUT_PROPS_BY_TYPE[type]}
      control={form.control}
      name={name}
      label={label}
      hint={hasLengthHint ? lengthHint : undefined}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() =>
        nextName ? form.setFocus(nextName) : form.submit()
      }
    />
  );
}
