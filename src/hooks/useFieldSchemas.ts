import {useFormatter} from '@i18n/FormatterContext';
import {useMemo} from 'react';
import {createFieldSchemas, type FieldSchemas} from './fieldSchemas';

export function useFieldSchemas(): FieldSchemas {
  const formatter = useFormatter();
  return useMemo(() => createFieldSchemas(formatter), [formatter]);
}
