import type {ReactElement} from 'react';
import {Button, type ButtonVariant} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import type {RequestForm, TextValues} from './useRequestForm';

interface SubmitButtonProps {
  form: Pick<
    RequestForm<TextValues>,
    'submit' | 'isSubmitting' | 'requestError'
  >;
  label: string;
  variant?: ButtonVariant;
}

/** Shows a failure that belongs to no field above the button, where the keyboard cannot hide it. */
export function SubmitButton({
  form: {submit, isSubmitting, requestError},
  label,
  variant,
}: SubmitButtonProps): ReactElement {
  return (
    <>
      {requestError ? <Notice tone="danger" message={requestError} /> : null}
      <Button
        label={label}
        variant={variant}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
