import * as v from 'valibot';
import {
  AchievementUnlockSchema,
  ProfileSchema,
  RivalStateSchema,
  SessionSchema,
  SettingsSchema,
  type Workout,
} from '../domain/schemas';

/** Stored in every value. docs/data-formats.md describes the format and how to change it. */
const FORMAT_VERSION = 1;

export const VersionSchema = v.looseObject({ formatVersion: v.literal(FORMAT_VERSION) });

export const DATA_FIELDS = ['profile', 'settings', 'rival', 'achievements'] as const;
export type DataField = (typeof DATA_FIELDS)[number];

export const ManifestSchema = v.object({
  profile: v.nullable(ProfileSchema),
  settings: SettingsSchema,
  rival: RivalStateSchema,
  achievements: v.array(AchievementUnlockSchema),
  chunkKeys: v.array(v.string()),
  /** Values that this manifest supersedes. They are ignored if their removal did not finish. */
  obsoleteKeys: v.array(v.string()),
  /** Deleted workouts that are still present in a damaged chunk, which is never rewritten. */
  deletedWorkoutIds: v.array(v.string()),
  /** Fields that started from defaults while an older manifest was unreadable. */
  provisionalFields: v.optional(v.array(v.picklist(DATA_FIELDS)), []),
});
export type Manifest = v.InferOutput<typeof ManifestSchema>;

/** The workouts are validated one by one, so that an invalid one does not hide the others. */
export const ChunkSchema = v.object({ workouts: v.array(v.unknown()) });

export const StoredSessionSchema = v.object({ session: SessionSchema });

export interface Chunk {
  key: string;
  /** The readable workouts. */
  workouts: readonly Workout[];
  isDamaged: boolean;
}

/** Describes the stored values. Unreadable manifests and sessions are absent, so never removed. */
export interface StorageIndex {
  manifestKeys: readonly string[];
  sessionKeys: readonly string[];
  chunks: readonly Chunk[];
  obsoleteKeys: readonly string[];
  deletedWorkoutIds: readonly string[];
  provisionalFields: readonly DataField[];
  lastSequence: number;
}

export function serializeValue(fields: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields });
}
