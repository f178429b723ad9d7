import type {EntryOfKind} from '@domain/entries';
import type {EntryKind} from '@domain/records';
import {useAppSelector} from '@store/hooks';
import {selectEntries} from '@store/householdSelectors';
import {useMemo, useState} from 'react';

export interface EditedEntry<Kind extends EntryKind = EntryKind> {
  /** The entry as it was when the form opened. Undefined for a new entry, or if it was already deleted. */
  entry: EntryOfKind<Kind> | undefined;
  isDeleted: boolean;
}

export function useEditedEntry<Kind extends EntryKind>(
  kind: Kind,
  entryId: string | undefined,
): EditedEntry<Kind> {
  const entries = useAppSelector(selectEntries);
  const currentEntry = useMemo(
    () =>
      entries.find(
        (entry): entry is EntryOfKind<Kind> =>
          entry.id === entryId && entry.kind === kind,
      ),
    [entries, entryId, kind],
  );
  const [entry] = useState(currentEntry);
  return {entry, isDeleted: entryId !== undefined && !currentEntry};
}
