import type {TFunction} from 'i18next';
import type {SyncFailure} from '@domain/records';

const EXPLAINED_CODES = [
  'timeout',
  'validation_failed',
  'unknown_reference',
  'record_limit_reached',
] as const;

export function describeSyncFailure(
  t: TFunction<'sync'>,
  failure: SyncFailure | undefined,
): string {
  const code = EXPLAINED_CODES.find(other => other === failure?.code);
  return t(`reasons.${code ?? 'refused'}`);
}
