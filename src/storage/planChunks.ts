import chunk from 'lodash/chunk';
import type { Workout } from '../domain/schemas';
import { type Chunk, serializeValue } from './format';

const MAX_WORKOUTS_PER_CHUNK = 100;
/** In UTF-16 code units. Each is at most 3 bytes in UTF-8, so a chunk stays below 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

interface SerializedChunk {
  workouts: readonly Workout[];
  json: string;
}

export interface ChunkPlan {
  keptChunks: Chunk[];
  newChunks: SerializedChunk[];
}

function serializeChunks(workouts: readonly Workout[]): SerializedChunk[] {
  const json = serializeValue({ workouts });
  if (json.length <= MAX_CHUNK_LENGTH) return [{ workouts, json }];
  return chunk(workouts, Math.ceil(workouts.length / 2)).flatMap(serializeChunks);
}

/**
 * Decides which of `storedChunks` are unchanged and which chunks to write for `workouts`. Workouts
 * are immutable, so object identity tells whether a stored one has changed.
 */
export function planChunks(
  storedChunks: readonly Chunk[],
  workouts: readonly Workout[],
): ChunkPlan {
  const unstoredWorkouts = new Set(workouts);
  const keptChunks = storedChunks.filter(
    (stored) =>
      stored.isDamaged || stored.workouts.every((workout) => unstoredWorkouts.has(workout)),
  );
  for (const keptChunk of keptChunks) {
    for (const workout of keptChunk.workouts) unstoredWorkouts.delete(workout);
  }
  const pendingWorkouts = [...unstoredWorkouts];

  // Filling up the last chunk keeps the number of reads at launch low.
  const lastChunk = keptChunks.at(-1);
  const hasCapacity =
    lastChunk?.isDamaged === false && lastChunk.workouts.length < MAX_WORKOUTS_PER_CHUNK;
  if (hasCapacity && pendingWorkouts.length > 0) {
    keptChunks.pop();
    pendingWorkouts.unshift(...lastChunk.workouts);
  }
  return {
    keptChunks,
    newChunks: chunk(pendingWorkouts, MAX_WORKOUTS_PER_CHUNK).flatMap(serializeChunks),
  };
}
