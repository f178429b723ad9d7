import {ListCard} from '@components/molecules/ListCard';
import type {Entry} from '@domain/records';
import type {ReactElement} from 'react';
import {BagTypeRow} from './BagTypeRow';
import {NoteRow} from './NoteRow';
import {TimeRow} from './TimeRow';

/** The time, bag type and note of a consumption, move or correction. */
export function DetailsCard({entry}: {entry: Entry | undefined}): ReactElement {
  return (
    <ListCard>
      <TimeRow mode="datetime" />
      <BagTypeRow entry={entry} followsLocation={!entry} />
      <NoteRow />
    </ListCard>
  );
}
