import type {TFunction} from 'i18next';
import {ApiFailure} from '@api/ApiFailure';

/** `error` is an `ApiFailure`, or else comes from the phone's storage. */
export function describeRequestFailure(
  t: TFunction<'account'>,
  error: unknown,
  unreachableMessage: string = t('failures.unreachable'),
): string {
  if (!(error instanceof ApiFailure)) {
    return t('failures.storage');
  }
  switch (error.code) {
    case 'invalid_credentials':
    case 'wrong_password':
    case 'invalid_code':
    case 'code_expired':
    case 'registration_expired':
      return t(`failures.${error.code}`);
    case 'timeout':
    case 'unreachable':
      return unreachableMessage;
    case 'rate_limited':
      return t('failures.rateLimited', {
        count: Math.ceil(error.retryAfterSeconds / 60),
      });
    default:
      return t('failures.refused');
  }
}
