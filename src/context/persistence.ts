import { type AppData, INITIAL_DATA } from '../domain/appData';
import { addWorkout } from '../domain/history';
import type { Session } from '../domain/schemas';
import { advanceSession, finishSession, isTimeUp } from '../domain/session';
import type { Services } from '../services/services';
import { StateWriter } from '../storage/StateWriter';
import { type LoadedState, loadState } from '../storage/loadState';
import type { StateStore } from './appState';

/** Resumes the newest session if it has time left, and turns every other one into a workout. */
function resumeSessions({ data, sessions }: LoadedState, nowMs: number) {
  const advancedSessions = sessions.map((session) => advanceSession(session, nowMs));
  const newestSession = advancedSessions.at(-1);
  const session = newestSession && !isTimeUp(newestSession) ? newestSession : null;
  const finishedWorkouts = advancedSessions.filter((other) => other !== session).map(finishSession);
  return {
    data: finishedWorkouts.reduce(addWorkout, data),
    session,
    finishedWorkoutId: finishedWorkouts.at(-1)?.id ?? null,
  };
}

/** Synchronises storage with `store`. Its tasks run one at a time, in the order of the calls. */
export class Persistence {
  private readonly store: StateStore;
  private readonly services: Services;
  private queue: Promise<unknown> = Promise.resolve();
  private writer: StateWriter | null = null;
  private storedData: AppData = INITIAL_DATA;
  private storedSession: Session | null = null;
  private requestedReplacementCount = 0;
  private storedReplacementCount = 0;
  private isPhotoCleanupSafe = false;

  constructor(store: StateStore, services: Services) {
    this.store = store;
    this.services = services;
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Loads storage into the store, unless that would discard a change that is not stored yet. */
  load(): Promise<void> {
    return this.runExclusive(async () => {
      if (!(await this.writeState())) return;
      const stateBeforeRead = this.store.getState();
      const loaded = await loadState(this.services.keyValue);
      const { data, session } = this.store.getState();
      if (data !== stateBeforeRead.data || session !== stateBeforeRead.session) return;

      this.writer = new StateWriter(this.services, loaded.index);
      this.storedData = loaded.data;
      this.storedSession = null;
      this.isPhotoCleanupSafe = !loaded.hasReadError;
      this.store.setState({
        ...resumeSessions(loaded, this.services.clock.now()),
        hasReadError: loaded.hasReadError,
        isLoaded: true,
      });
      if (await this.writeState()) await this.tryRemoveUnusedValues(this.writer);
    });
  }

  /** Stores the current state. Resolves to false, and sets `hasWriteError`, if a write fails. */
  save(): Promise<boolean> {
    return this.runExclusive(() => this.writeState());
  }

  /** Makes the next successful save discard everything else, unreadable values included. */
  requestReplacement(): void {
    this.requestedReplacementCount += 1;
  }

  private async writeState(): Promise<boolean> {
    const isStored = await this.writeChanges().then(
      () => true,
      () => false,
    );
    const hasWriteError = !isStored;
    if (this.store.getState().hasWriteError !== hasWriteError)
      this.store.setState({ hasWriteError });
    return isStored;
  }

  private async writeChanges(): Promise<void> {
    const { writer, requestedReplacementCount } = this;
    if (!writer) return;
    const { data, session } = this.store.getState();

    if (session && session !== this.storedSession) {
      await writer.writeSession(session);
      this.storedSession = session;
    }
    if (requestedReplacementCount > this.storedReplacementCount) {
      await this.replaceStoredData(writer, data, session);
      this.storedReplacementCount = requestedReplacementCount;
    } else if (data !== this.storedData) {
      await writer.commitData(data, session);
      this.storedData = data;
      await this.tryRemoveUnusedValues(writer);
    }
  }

  /** Rejects if a removal fails, so that the replacement is not reported as complete. */
  private async replaceStoredData(writer: StateWriter, data: AppData, session: Session | null) {
    await writer.replaceData(data, session);
    this.storedData = data;
    this.isPhotoCleanupSafe = true;
    await this.removeUnusedValues(writer);
    await this.services.cache.clearCache();
    if (data === INITIAL_DATA) await writer.removeManifest();
  }

  /** A failure only leaves unused values behind, which the next commit or launch removes. */
  private async tryRemoveUnusedValues(writer: StateWriter): Promise<void> {
    await this.removeUnusedValues(writer).catch(() => undefined);
  }

  private async removeUnusedValues(writer: StateWriter): Promise<void> {
    await writer.removeObsoleteValues();
    // After a read error, an unreadable profile may refer to any of the stored photos.
    if (this.isPhotoCleanupSafe) {
      await this.services.photoStore.deletePhotosExcept(this.storedData.profile?.photoUri ?? null);
    }
  }
}
