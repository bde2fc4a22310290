import difference from 'lodash/difference';
import union from 'lodash/union';
import type { AppData } from '../domain/appData';
import type { Session } from '../domain/schemas';
import type { Services } from '../services/services';
import { serializeValue, type StorageIndex } from './format';
import { createKey, getLastSequence, getSessionKey, KEY_PREFIX } from './keys';
import { planChunks } from './planChunks';

function listLiveKeys(index: StorageIndex): string[] {
  return [...index.manifestKeys, ...index.sessionKeys, ...index.chunks.map(({ key }) => key)];
}

function listDeletedWorkoutIds(index: StorageIndex, data: AppData): string[] {
  const damagedChunks = index.chunks.filter(({ isDamaged }) => isDamaged);
  if (damagedChunks.length === 0) return [];
  const retainedIds = damagedChunks.flatMap(({ workouts }) => workouts.map(({ id }) => id));
  const currentIds = data.workouts.map(({ id }) => id);
  return difference(union(index.deletedWorkoutIds, retainedIds), currentIds);
}

/**
 * Writes chunks and a manifest under new keys. The manifest is the final write and makes the
 * change visible, so an interruption leaves the old state or the new one. Calls must not overlap.
 */
export class StateWriter {
  private readonly services: Pick<Services, 'keyValue' | 'clock'>;
  private index: StorageIndex;

  constructor(services: Pick<Services, 'keyValue' | 'clock'>, index: StorageIndex) {
    this.services = services;
    this.index = index;
  }

  async writeSession(session: Session): Promise<void> {
    const key = getSessionKey(session.workoutId);
    this.index = { ...this.index, sessionKeys: union(this.index.sessionKeys, [key]) };
    await this.services.keyValue.setItem(key, serializeValue({ session }));
  }

  /** Commits `data`, and supersedes every stored session except `activeSession`. */
  async commitData(data: AppData, activeSession: Session | null): Promise<void> {
    await this.commit(data, activeSession, this.index, []);
  }

  /** Commits `data`, and supersedes every other stored value, unreadable ones included. */
  async replaceData(data: AppData, activeSession: Session | null): Promise<void> {
    const storedKeys = await this.listStoredKeys();
    const lastSequence = Math.max(this.index.lastSequence, getLastSequence(storedKeys));
    this.index = { ...this.index, lastSequence };
    await this.commit(data, activeSession, { chunks: [], provisionalFields: [] }, storedKeys);
  }

  /** Removes superseded values. After a rejection, the next call removes the remainder. */
  async removeObsoleteValues(): Promise<void> {
    // Newest first, and manifests before chunks: no manifest outlives a chunk that it lists.
    for (const key of [...this.index.obsoleteKeys].sort().reverse()) {
      await this.services.keyValue.removeItem(key);
      this.index = { ...this.index, obsoleteKeys: difference(this.index.obsoleteKeys, [key]) };
    }
  }

  /** Leaves the store empty after the initial data was committed and the obsolete values removed. */
  async removeManifest(): Promise<void> {
    for (const key of this.index.manifestKeys) await this.services.keyValue.removeItem(key);
    this.index = { ...this.index, manifestKeys: [] };
  }

  private async listStoredKeys(): Promise<string[]> {
    const keys = await this.services.keyValue.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX));
  }

  /** The key is obsolete until a commit succeeds, because iOS can persist a rejected write later. */
  private async writeNewValue(kind: 'manifest' | 'chunk', json: string): Promise<string> {
    const lastSequence = Math.max(this.services.clock.now(), this.index.lastSequence + 1);
    const key = createKey(kind, lastSequence);
    this.index = { ...this.index, lastSequence, obsoleteKeys: [...this.index.obsoleteKeys, key] };
    await this.services.keyValue.setItem(key, json);
    return key;
  }

  private async commit(
    data: AppData,
    activeSession: Session | null,
    {
      chunks: reusableChunks,
      provisionalFields,
    }: Pick<StorageIndex, 'chunks' | 'provisionalFields'>,
    replacedKeys: readonly string[],
  ): Promise<void> {
    const { keptChunks, newChunks } = planChunks(reusableChunks, data.workouts);
    const chunks = [...keptChunks];
    for (const { workouts, json } of newChunks) {
      chunks.push({ key: await this.writeNewValue('chunk', json), workouts, isDamaged: false });
    }

    const chunkKeys = chunks.map(({ key }) => key);
    const sessionKeys = activeSession ? [getSessionKey(activeSession.workoutId)] : [];
    const obsoleteKeys = difference(
      union(this.index.obsoleteKeys, listLiveKeys(this.index), replacedKeys),
      chunkKeys,
      sessionKeys,
    );
    const deletedWorkoutIds = listDeletedWorkoutIds({ ...this.index, chunks }, data);
    const { profile, settings, rival, achievements } = data;
    const manifestKey = await this.writeNewValue(
      'manifest',
      serializeValue({
        profile,
        settings,
        rival,
        achievements,
        chunkKeys,
        obsoleteKeys,
        deletedWorkoutIds,
        provisionalFields,
      }),
    );
    this.index = {
      ...this.index,
      manifestKeys: [manifestKey],
      sessionKeys,
      chunks,
      obsoleteKeys,
      deletedWorkoutIds,
      provisionalFields,
    };
  }
}
