import * as v from 'valibot';
import { type Session, type Workout, WorkoutSchema } from '../domain/schemas';
import type { KeyValueService } from '../services/keyValue';
import {
  type Chunk,
  ChunkSchema,
  type Manifest,
  ManifestSchema,
  StoredSessionSchema,
  VersionSchema,
} from './format';

export interface ManifestRead {
  key: string;
  /** The fields that passed validation. */
  fields: Partial<Manifest>;
  isDamaged: boolean;
}

const StoredValueSchema = v.pipe(v.string(), v.parseJson(), VersionSchema);

/** Null when the read fails, or the value is missing, malformed or of another format version. */
async function readValue(keyValue: KeyValueService, key: string) {
  const json = await keyValue.getItem(key).catch(() => null);
  const result = v.safeParse(StoredValueSchema, json);
  return result.success ? result.output : null;
}

export async function readManifest(keyValue: KeyValueService, key: string): Promise<ManifestRead> {
  const value = await readValue(keyValue, key);
  const validEntries = Object.entries(ManifestSchema.entries).flatMap(([name, schema]) => {
    const result = v.safeParse(schema, value?.[name]);
    return result.success ? [[name, result.output] as const] : [];
  });
  return {
    key,
    fields: Object.fromEntries(validEntries),
    isDamaged: validEntries.length < Object.keys(ManifestSchema.entries).length,
  };
}

export async function readChunk(keyValue: KeyValueService, key: string): Promise<Chunk> {
  const chunk = v.safeParse(ChunkSchema, await readValue(keyValue, key));
  if (!chunk.success) return { key, workouts: [], isDamaged: true };
  const workouts: Workout[] = [];
  for (const candidate of chunk.output.workouts) {
    const result = v.safeParse(WorkoutSchema, candidate);
    if (result.success) workouts.push(result.output);
  }
  return { key, workouts, isDamaged: workouts.length < chunk.output.workouts.length };
}

export async function readSession(keyValue: KeyValueService, key: string): Promise<Session | null> {
  const result = v.safeParse(StoredSessionSchema, await readValue(keyValue, key));
  return result.success ? result.output.session : null;
}
