import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {
  useForm,
  type DefaultValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {getFailureCode, type FailureCode} from '@api/ApiFailure';
import {describeRequestFailure} from './describeRequestFailure';

export type TextValues = Record<string, string>;

interface RequestFormOptions<Values extends TextValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendValues: (values: Values) => Promise<unknown>;
  /** The field under which each failure is shown. Any other failure becomes `requestError`. */
  fieldsByCode?: Partial<Record<FailureCode, Path<Values>>>;
  unreachableMessage?: string;
}

export interface RequestForm<Values extends TextValues> extends UseFormReturn<
  Values,
  unknown,
  Values
> {
  submit: () => void;
  isSubmitting: boolean;
  requestError: string | undefined;
}

/** A form whose submission is one request to the server. */
export function useRequestForm<Values extends TextValues>({
  schema,
  defaultValues,
  sendValues,
  fieldsByCode = {},
  unreachableMessage,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const {t} = useTranslation('account');
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  // A disabled button does not stop the keyboard's return key from submitting again.
  const isRequestInFlight = useRef(false);

  async function sendOrShowFailure(values: Values): Promise<void> {
    try {
      await sendValues(values);
    } catch (error) {
      const code = getFailureCode(error);
      form.setError((code && fieldsByCode[code]) ?? 'root', {
        message: describeRequestFailure(t, error, unreachableMessage),
      });
    }
  }

  async function submitOnce(): Promise<void> {
    if (!isRequestInFlight.current) {
      isRequestInFlight.current = true;
      await form.handleSubmit(sendOrShowFailure)();
      isRequestInFlight.current = false;
    }
  }

  const {isSubmitting, errors} = form.formState;
  return {
    ...form,
    submit: () => void submitOnce(),
    isSubmitting,
    requestError: errors.root?.message,
  };
}
