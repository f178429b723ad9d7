import {randomInt, randomUUID} from 'node:crypto';
import type {components} from '@api/schema';

export type Schemas = components['schemas'];
export type Entity = Schemas['Deletion']['entity'];
export type ApiRecord = Schemas['SyncPage'][Entity][number];

export const ENTITIES: Entity[] = [
  'bagTypes',
  'locations',
  'purchases',
  'consumptions',
  'transfers',
  'adjustments',
];

export interface Row {
  entity: Entity;
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  /** The last live version. A tombstone keeps it, so that an arriving entry can restore it. */
  record: ApiRecord | null;
  cursor: number;
}

export interface Account {
  password: string;
  profile: Schemas['Profile'];
  profileCursor: number;
  /** By `entity/id`, in cursor order. */
  rows: Map<string, Row>;
  resetCode: string | null;
}

export interface Session {
  email: string;
  accessToken: string | null;
  /** The current token and, until that is first used, its predecessor. */
  refreshTokens: string[];
}

export interface Registration {
  email: string;
  password: string;
  locale: Schemas['Profile']['locale'];
  /** Null when the address has an account, since no code is mailed then. */
  code: string | null;
}

/** The part of the state that a backup holds. */
export interface Database {
  accountsByEmail: Map<string, Account>;
  registrationsById: Map<string, Registration>;
  sessions: Session[];
}

export interface Mail {
  email: string;
  code: string;
}

export class ServerState {
  database: Database = {
    accountsByEmail: new Map(),
    registrationsById: new Map(),
    sessions: [],
  };
  epoch: string = randomUUID();
  readonly previousEpochs: string[] = [];
  readonly mails: Mail[] = [];
  private lastCursor = 0;

  constructor(
    readonly pageSize: number,
    private readonly onMail?: (mail: Mail) => void,
  ) {}

  createCursor(): number {
    return ++this.lastCursor;
  }

  /** Returns the code. */
  mailCode(email: string): string {
    const mail = {email, code: String(randomInt(1e6)).padStart(6, '0')};
    this.mails.push(mail);
    this.onMail?.(mail);
    return mail.code;
  }
}
