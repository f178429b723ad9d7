import {useFormatter} from '@i18n/FormatterContext';
import {useTranslation} from 'react-i18next';
import type {Wording} from './mappers/wording';

export function useWording(): Wording {
  const {t} = useTranslation('statistics');
  return {t, formatter: useFormatter()};
}
