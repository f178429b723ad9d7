import type {NumberLimits} from '@domain/limits';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useWatch} from 'react-hook-form';
import type {EntryValues} from './entryValues';

/** Returns the form's number of bags, or null while its text is invalid. */
export function useParsedBags(limits: NumberLimits): number | null {
  const text = useWatch<EntryValues, 'bags'>({name: 'bags'});
  const {createBagsSchema} = useFieldSchemas();
  return createBagsSchema(limits).safeParse(text).data ?? null;
}
