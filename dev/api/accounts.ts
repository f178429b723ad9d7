import type {components} from '@api/schema';
import type {LiveRecord, StoredRecord} from '@domain/records';
import type {PhoneSeed} from '../testing/seedPhone';
import type {ApiClient} from './ApiClient';

export type Session = components['schemas']['Session'];
type SyncPage = components['schemas']['SyncPage'];

export interface Credentials {
  email: string;
  password: string;
}

const UPLOAD_CONCURRENCY = 16;

/** An entry needs its bag type and location. The profile is last, so `onboardingDone` marks a complete upload. */
const UPLOAD_STAGES = [
  ['bagType', 'location'],
  ['purchase', 'consumption', 'transfer', 'adjustment'],
  ['profile'],
];

export async function registerAccount(
  api: ApiClient,
  credentials: Credentials,
  readCode: (email: string) => Promise<string>,
): Promise<Session> {
  const registration = await api.call<object>(
    'POST',
    '/auth/register',
    credentials,
  );
  const code = await readCode(credentials.email);
  return api.call('POST', '/auth/verify', {...registration, code});
}

function putRecord(api: ApiClient, record: LiveRecord): Promise<unknown> {
  const {kind, id, syncState, ...body} = record;
  const path =
    kind === 'profile' ? '/profile' : `/${kind.toLowerCase()}s/${id}`;
  return api.call('PUT', path, body);
}

async function pullToEnd(api: ApiClient, since = '0'): Promise<SyncPage> {
  const page = await api.call<SyncPage>('GET', `/sync?since=${since}`);
  return page.hasMore ? pullToEnd(api, page.cursor) : page;
}

/**
 * Uploads those of `records` whose `syncState` is `synced`, and returns the
 * state of a phone that holds all of `records` and has pulled everything.
 */
export async function populateAccount(
  api: ApiClient,
  {profile, ...tokens}: Session,
  records: readonly StoredRecord[],
): Promise<PhoneSeed> {
  const userApi = api.withToken(tokens.accessToken);
  const {id, email} = profile;
  // A version newer than the one that registration created.
  const updatedAt = new Date(Date.parse(profile.updatedAt) + 1).toISOString();
  const ownRecords = records.map(record =>
    record.kind === 'profile' ? {...record, id, email, updatedAt} : record,
  );
  for (const kinds of UPLOAD_STAGES) {
    const queue = ownRecords.filter(
      (record): record is LiveRecord =>
        kinds.includes(record.kind) && record.syncState === 'synced',
    );
    while (queue.length > 0) {
      const batch = queue.splice(0, UPLOAD_CONCURRENCY);
      await Promise.all(batch.map(record => putRecord(userApi, record)));
    }
  }
  const {cursor, epoch} = await pullToEnd(userApi);
  return {
    userId: id,
    tokens,
    records: ownRecords,
    settings: {syncPosition: {cursor, epoch}},
  };
}
