import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import type { AppData } from '../domain/appData';
import { applyEarnedUnlocks, sortWorkouts } from '../domain/history';
import type { Session, Workout } from '../domain/schemas';
import type { KeyValueService } from '../services/keyValue';
import type { Chunk, StorageIndex } from './format';
import { filterKeys, getLastSequence, getSessionKey } from './keys';
import { listProvisionalFields, mergeManifests } from './mergeManifests';
import { type ManifestRead, readChunk, readManifest, readSession } from './readValues';

export interface LoadedState {
  data: AppData;
  /** Unfinished sessions, oldest first. There is more than one only after a storage failure. */
  sessions: Session[];
  hasReadError: boolean;
  index: StorageIndex;
}

/**
 * The manifests that no newer one supersedes, oldest first. There is more than one only when a
 * manifest was unreadable at the time that the next was written.
 */
async function readCurrentManifests(keyValue: KeyValueService, keys: readonly string[]) {
  const manifests: ManifestRead[] = [];
  const supersededKeys: string[] = [];
  for (const key of filterKeys(keys, 'manifest').reverse()) {
    if (supersededKeys.includes(key)) continue;
    const manifest = await readManifest(keyValue, key);
    manifests.unshift(manifest);
    supersededKeys.push(...(manifest.fields.obsoleteKeys ?? []));
  }
  return { manifests, supersededKeys };
}

function selectChunkKeys(manifests: readonly ManifestRead[], currentKeys: readonly string[]) {
  const storedKeys = filterKeys(currentKeys, 'chunk');
  // A manifest without a readable chunk list could refer to any stored chunk.
  const referencedKeys = storedKeys.filter((key) =>
    manifests.some(({ fields }) => fields.chunkKeys?.includes(key) ?? true),
  );
  // A chunk that only an older manifest lists may have been replaced; one of the newest must exist.
  return union(referencedKeys, manifests.at(-1)?.fields.chunkKeys).sort();
}

/**
 * Damaged manifests merge first and provisional ones last. The key order alone does not suffice:
 * after a failed listing, the next key is chosen without knowing the stored ones.
 */
function getMergeRank({ isDamaged, fields }: ManifestRead): number {
  return isDamaged ? -1 : (fields.provisionalFields?.length ?? 0);
}

/** `chunks` is oldest first, so the newest copy of a workout wins. */
function mergeChunks(chunks: readonly Chunk[], deletedWorkoutIds: readonly string[]): Workout[] {
  const workoutsById = new Map<string, Workout>();
  for (const chunk of chunks) {
    for (const workout of chunk.workouts) workoutsById.set(workout.id, workout);
  }
  for (const workoutId of deletedWorkoutIds) workoutsById.delete(workoutId);
  return sortWorkouts([...workoutsById.values()]);
}

/** Loads whatever is readable and uses defaults for the rest. Never rejects and never writes. */
export async function loadState(keyValue: KeyValueService): Promise<LoadedState> {
  const listedKeys = await keyValue.getAllKeys().catch(() => null);
  const keys = listedKeys ?? [];
  const { manifests, supersededKeys } = await readCurrentManifests(keyValue, keys);
  const currentKeys = difference(keys, supersededKeys);

  // Each key is read separately: on Android one unreadable row fails a whole multiGet.
  const chunkKeys = selectChunkKeys(manifests, currentKeys);
  const [chunks, sessionReads] = await Promise.all([
    Promise.all(chunkKeys.map((key) => readChunk(keyValue, key))),
    Promise.all(filterKeys(currentKeys, 'session').map((key) => readSession(keyValue, key))),
  ]);
  const sessions = sessionReads.filter((session) => session !== null);
  const manifestFields = sortBy(manifests, getMergeRank).map(({ fields }) => fields);
  const deletedWorkoutIds = manifestFields.flatMap((fields) => fields.deletedWorkoutIds ?? []);
  const data = {
    ...mergeManifests(manifestFields),
    workouts: mergeChunks(chunks, deletedWorkoutIds),
  };

  const hasUnreadManifest = listedKeys === null || manifests.some(({ isDamaged }) => isDamaged);
  const hasReadError =
    hasUnreadManifest ||
    sessions.length < sessionReads.length ||
    chunks.some(({ isDamaged }) => isDamaged);
  return {
    data: hasReadError || manifests.length > 1 ? applyEarnedUnlocks(data) : data,
    sessions: sortBy(sessions, ({ startedAt }) => Date.parse(startedAt)),
    hasReadError,
    index: {
      manifestKeys: manifests.filter(({ isDamaged }) => !isDamaged).map(({ key }) => key),
      sessionKeys: sessions.map(({ workoutId }) => getSessionKey(workoutId)),
      chunks,
      obsoleteKeys: [
        ...difference(keys, currentKeys),
        ...difference(filterKeys(currentKeys, 'chunk'), chunkKeys),
      ],
      deletedWorkoutIds,
      provisionalFields: hasUnreadManifest ? listProvisionalFields(manifestFields) : [],
      lastSequence: getLastSequence(keys),
    },
  };
}
