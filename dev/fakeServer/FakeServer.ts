import {randomUUID} from 'node:crypto';
import {Hono} from 'hono';
import {createAccount, startSession} from './accounts';
import {createAuthRoutes} from './authRoutes';
import {createDataRoutes} from './dataRoutes';
import {createApiError} from './errors';
import type {ErrorCode} from './errors';
import {ServerState} from './state';
import type {Database, Mail, Schemas} from './state';

interface FakeServerOptions {
  /** Changes per page of `GET /sync`. */
  pageSize?: number;
  onMail?: (mail: Mail) => void;
}

interface Refusal {
  code: ErrorCode;
  /** Tested against lines such as `PUT /purchases/<id>`. Without it, every request is refused. */
  pattern?: RegExp;
}

/** An in-memory implementation of server/openapi.json. */
export class FakeServer {
  /** Delays each response, after the request has taken effect. */
  delayMilliseconds = 0;
  /** Makes `fetch` reject as it does without a network. */
  isOffline = false;
  refusal: Refusal | null = null;
  /** A line such as `GET /sync` for each request that arrived, oldest first. */
  readonly requestLines: string[] = [];

  private readonly state: ServerState;
  private readonly app = new Hono();

  constructor({pageSize = 1000, onMail}: FakeServerOptions = {}) {
    this.state = new ServerState(pageSize, onMail);
    this.app
      .use((context, next) => {
        this.receiveRequest(`${context.req.method} ${context.req.path}`);
        return next();
      })
      .get('/health', context => context.json({status: 'ok'}))
      .route('/', createAuthRoutes(this.state))
      .route('/', createDataRoutes(this.state))
      .notFound(() => createApiError('not_found').getResponse());
  }

  /** Replaces the global `fetch`. It accepts any origin and opens no socket. */
  fetch = async (
    input: string | URL | Request,
    init?: RequestInit,
  ): Promise<Response> => {
    if (this.isOffline) {
      throw new TypeError('Network request failed');
    }
    const request = new Request(input, init);
    const response = await this.app.fetch(request);
    if (this.delayMilliseconds > 0) {
      await waitForDelay(this.delayMilliseconds, request.signal);
    }
    return response;
  };

  /** Creates a verified account, and returns its first session. */
  createAccount(
    password: string,
    profile: Partial<Schemas['Profile']> & {email: string},
  ): Schemas['Session'] {
    return startSession(
      this.state,
      createAccount(this.state, password, profile),
    );
  }

  /** Returns the latest code that was mailed to `email`. */
  getMailedCode(email: string): string {
    const mail = this.state.mails.findLast(other => other.email === email);
    if (!mail) {
      throw new Error(`No code was mailed to "${email}"`);
    }
    return mail.code;
  }

  expireAccessTokens(): void {
    for (const session of this.state.database.sessions) {
      session.accessToken = null;
    }
  }

  revokeAllSessions(): void {
    this.state.database.sessions = [];
  }

  createSnapshot(): Database {
    return structuredClone(this.state.database);
  }

  /** Acts as an operator who restores a backup and then changes the epoch, which ends every session. */
  restoreSnapshot(snapshot: Database): void {
    this.state.database = structuredClone(snapshot);
    this.revokeAllSessions();
    this.state.previousEpochs.push(this.state.epoch);
    this.state.epoch = randomUUID();
  }

  private receiveRequest(requestLine: string): void {
    this.requestLines.push(requestLine);
    if (this.refusal && (this.refusal.pattern?.test(requestLine) ?? true)) {
      throw createApiError(this.refusal.code);
    }
  }
}

/** Uses the global timer, so that Jest's fake timers control it. */
function waitForDelay(
  milliseconds: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}
