import {omitPosition} from '@domain/entries';
import type {
  DeletableRecord,
  LiveRecord,
  Profile,
  StoredRecord,
  Tombstone,
} from '@domain/records';
import {ApiFailure} from './ApiFailure';
import type {Schemas, SendRequest} from './apiTypes';

type Kind = DeletableRecord['kind'];
type Entity = Schemas['Deletion']['entity'];
type ApiRecord = Schemas['SyncPage'][Entity][number];

const RESOURCES = {
  bagType: {entity: 'bagTypes', path: '/bagtypes/{id}'},
  location: {entity: 'locations', path: '/locations/{id}'},
  purchase: {entity: 'purchases', path: '/purchases/{id}'},
  consumption: {entity: 'consumptions', path: '/consumptions/{id}'},
  transfer: {entity: 'transfers', path: '/transfers/{id}'},
  adjustment: {entity: 'adjustments', path: '/adjustments/{id}'},
} as const satisfies Record<Kind, {entity: Entity; path: string}>;

const KINDS = Object.keys(RESOURCES) as Kind[];

export interface RecordPage {
  records: StoredRecord[];
  cursor: string;
  epoch: string;
  hasMore: boolean;
  remainingCount: number;
}

export function convertProfile(profile: Schemas['Profile']): Profile {
  return {...profile, kind: 'profile', syncState: 'synced'};
}

function convertVersion(
  kind: Kind,
  version: ApiRecord | Schemas['Deletion'],
): DeletableRecord | Tombstone {
  const syncState = 'synced';
  if ('deleted' in version) {
    const {id, updatedAt} = version;
    return {kind: 'tombstone', deletedKind: kind, id, updatedAt, syncState};
  }
  return {...version, kind, syncState} as DeletableRecord;
}

async function putRecord(
  sendRequest: SendRequest,
  record: LiveRecord,
): Promise<StoredRecord> {
  if (record.kind === 'profile') {
    const {kind, id, email, createdAt, syncState, syncFailure, ...body} =
      record;
    return convertProfile(await sendRequest('put', '/profile', {body}));
  }
  const {kind, id, syncState, syncFailure, ...body} = record;
  const {path} = RESOURCES[kind];
  return convertVersion(kind, await sendRequest('put', path, {id, body}));
}

async function deleteRecord(
  sendRequest: SendRequest,
  {deletedKind, id, updatedAt}: Tombstone,
): Promise<StoredRecord> {
  const {path} = RESOURCES[deletedKind];
  return convertVersion(
    deletedKind,
    await sendRequest('delete', path, {id, query: {updatedAt}}),
  );
}

/** Resolves to the version that won on the server. */
export async function writeRecord(
  sendRequest: SendRequest,
  record: StoredRecord,
): Promise<StoredRecord> {
  const winner = await (record.kind === 'tombstone'
    ? deleteRecord(sendRequest, record)
    : putRecord(sendRequest, omitPosition(record) as LiveRecord));
  // Any other response would leave `record` pending, to be sent again without delay.
  if (winner.id === record.id && winner.updatedAt >= record.updatedAt) {
    return winner;
  }
  throw new ApiFailure('refused');
}

export async function fetchRecordPage(
  sendRequest: SendRequest,
  since: string,
): Promise<RecordPage> {
  const page = await sendRequest('get', '/sync', {query: {since}});
  const {profile, deletions, cursor, epoch, hasMore, remainingCount = 0} = page;
  const records: StoredRecord[] = KINDS.flatMap(kind => {
    const {entity} = RESOURCES[kind];
    return [
      ...page[entity],
      ...deletions.filter(deletion => deletion.entity === entity),
    ].map(version => convertVersion(kind, version));
  });
  if (profile) {
    records.push(convertProfile(profile));
  }
  return {records, cursor, epoch, hasMore, remainingCount};
}
