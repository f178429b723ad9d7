import {ApiFailure, isSessionFailure} from '@api/ApiFailure';
import type {SendRequest} from '@api/apiTypes';
import {createAuthorizedClient} from '@api/authorizedClient';
import type {Services} from '@services/services';
import type {AppDispatch, RootState, SyncControl} from '@store/createStore';
import {selectPendingCount} from '@store/syncSelectors';
import {connectivityChanged, syncEnded, syncStarted} from '@store/syncSlice';
import {exchangeRecords} from './exchangeRecords';
import type {InterruptionCounts} from './pushOrder';
import {requeueFailedRecords} from './syncThunks';
import {isRetriedAutomatically} from './syncStates';

const SAVE_DELAY_MILLISECONDS = 300;
const FIRST_BACKOFF_MILLISECONDS = 2000;
const MAX_BACKOFF_MILLISECONDS = 120_000;

interface SyncRunnerOptions {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Services;
  /** Called with the failure when the server refuses the refresh token. */
  onSessionFailure: (error: unknown) => void;
}

function hasProgressed(before: RootState, after: RootState): boolean {
  return (
    selectPendingCount(after) < selectPendingCount(before) ||
    after.storage.settings.syncPosition?.cursor !==
      before.storage.settings.syncPosition?.cursor
  );
}

/** Decides when one session syncs, and runs one sync at a time. */
export class SyncRunner implements SyncControl {
  readonly sendRequest: SendRequest;
  private readonly abortController = new AbortController();
  private readonly interruptionCounts: InterruptionCounts = new Map();
  private currentRun: Promise<boolean> | null = null;
  private isRepeatRequested = false;
  private isRateLimited = false;
  private backoffMilliseconds = FIRST_BACKOFF_MILLISECONDS;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly options: SyncRunnerOptions) {
    this.sendRequest = createAuthorizedClient(
      options.services,
      this.abortController.signal,
    );
  }

  /** Syncs now and on each reconnect. */
  start(): void {
    const {dispatch, services} = this.options;
    let isLaunch = true;
    this.unsubscribe = services.connectivity.subscribe(isOnline => {
      dispatch(connectivityChanged(isOnline));
      if (isOnline || isLaunch) {
        this.backoffMilliseconds = FIRST_BACKOFF_MILLISECONDS;
        dispatch(requeueFailedRecords(isRetriedAutomatically));
        void this.syncNow();
      } else if (this.currentRun) {
        // A response that is already in flight must not count as proof of a connection.
        void this.syncNow();
      }
      isLaunch = false;
    });
  }

  syncNow(): Promise<boolean> {
    if (this.isRateLimited || this.isStopped()) {
      return Promise.resolve(false);
    }
    this.isRepeatRequested = true;
    this.currentRun ??= this.run();
    return this.currentRun;
  }

  scheduleSync(): void {
    if (!this.isRateLimited) {
      this.startTimer(SAVE_DELAY_MILLISECONDS);
    }
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    clearTimeout(this.timer);
    this.abortController.abort();
    await this.currentRun;
  }

  private isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private startTimer(milliseconds: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.isRateLimited = false;
      void this.syncNow();
    }, milliseconds);
  }

  private async run(): Promise<boolean> {
    const {dispatch, getState} = this.options;
    clearTimeout(this.timer);
    dispatch(syncStarted());
    const initialState = getState();
    try {
      while (this.isRepeatRequested || selectPendingCount(getState()) > 0) {
        this.isRepeatRequested = false;
        await dispatch(
          exchangeRecords(this.sendRequest, this.interruptionCounts),
        );
      }
      this.interruptionCounts.clear();
      this.backoffMilliseconds = FIRST_BACKOFF_MILLISECONDS;
      dispatch(syncEnded('succeeded'));
      return true;
    } catch (error) {
      if (hasProgressed(initialState, getState())) {
        this.backoffMilliseconds = FIRST_BACKOFF_MILLISECONDS;
      }
      this.handleFailure(error);
      return false;
    } finally {
      this.currentRun = null;
    }
  }

  private handleFailure(error: unknown): void {
    const {dispatch, getState, onSessionFailure} = this.options;
    // Ending the session would discard changes that exist in memory only.
    const canEndSession = !getState().storage.hasWriteFailed;
    if (this.isStopped()) {
      dispatch(syncEnded(null));
    } else if (isSessionFailure(error) && canEndSession) {
      onSessionFailure(error);
    } else if (error instanceof ApiFailure && error.code === 'rate_limited') {
      dispatch(syncEnded('rateLimited'));
      this.isRateLimited = true;
      this.startTimer(error.retryAfterSeconds * 1000);
    } else {
      dispatch(syncEnded('unreachable'));
      this.startTimer(this.backoffMilliseconds);
      this.backoffMilliseconds = Math.min(
        this.backoffMilliseconds * 2,
        MAX_BACKOFF_MILLISECONDS,
      );
    }
  }
}
