import * as v from 'valibot';
import { ACHIEVEMENTS } from '../domain/achievementDefinitions';
import {
  AchievementUnlockSchema,
  ProfileSchema,
  RivalStateSchema,
  SettingsSchema,
  TimestampSchema,
  WorkoutSchema,
} from '../domain/schemas';

export const BACKUP_SCHEMA_VERSION = 1;

/** What identifies a backup of any version. */
export const BackupHeaderSchema = v.looseObject({ schemaVersion: v.unknown() });

const BackupProfileSchema = v.object({
  ...ProfileSchema.entries,
  // An unusable photo is dropped and never refuses a backup.
  photoUri: v.optional(v.unknown()),
});

const BackupAchievementSchema = v.object({
  ...AchievementUnlockSchema.entries,
  unlockedAt: v.nullable(TimestampSchema),
});

const BackupAchievementsSchema = v.pipe(
  v.array(v.looseObject({ id: v.string() })),
  v.transform((entries): unknown =>
    entries.filter((entry) => ACHIEVEMENTS.some(({ id }) => id === entry.id)),
  ),
  v.array(BackupAchievementSchema),
);

export const BackupFileSchema = v.object({
  schemaVersion: v.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: TimestampSchema,
  profile: v.nullable(BackupProfileSchema),
  settings: SettingsSchema,
  rival: RivalStateSchema,
  workouts: v.array(WorkoutSchema),
  achievements: BackupAchievementsSchema,
});

export type BackupFile = v.InferOutput<typeof BackupFileSchema>;
export type BackupSection = keyof BackupFile;
