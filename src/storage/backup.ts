import * as v from 'valibot';
import { ACHIEVEMENTS } from '../domain/achievementDefinitions';
import { findUnlock } from '../domain/achievements';
import type { AppData } from '../domain/appData';
import { BEAST_ROUNDS, MAX_WORKOUT_COUNT } from '../domain/constants';
import { applyEarnedUnlocks, sortWorkouts } from '../domain/history';
import { toJpegDataUri } from '../domain/photo';
import type { Workout } from '../domain/schemas';
import { calculateVerdict } from '../domain/score';
import {
  BACKUP_SCHEMA_VERSION,
  type BackupFile,
  BackupFileSchema,
  BackupHeaderSchema,
  type BackupSection,
} from './backupFormat';

export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const PHOTO_DATA_URI_PATTERN = /^data:image\/[\w.+-]+;base64,/i;

export interface Backup {
  exportedAt: string;
  /** The profile's `photoUri` is null: the photo has no file yet. */
  data: AppData;
  photoDataUri: string | null;
}

/** `workoutNumber` counts from 1, in the file's order. `field` is null if the value is no object. */
export type RefusalCause =
  | { kind: 'empty' | 'tooLarge' | 'notText' | 'damaged' | 'notBackup' }
  | { kind: 'newerVersion' | 'tooManyWorkouts' }
  | { kind: 'duplicateId'; workoutNumber: number }
  | { kind: 'invalidWorkout'; workoutNumber: number; field: keyof Workout | null }
  | { kind: 'invalidSection'; section: BackupSection; field: string | null };

export type ParseBackupResult =
  { isValid: true; backup: Backup } | { isValid: false; cause: RefusalCause };

/** `photoBase64` is the profile's photo as a JPEG. */
export function serializeBackup(
  data: AppData,
  photoBase64: string | null,
  exportedAt: string,
): string {
  const photoUri = photoBase64 === null ? null : toJpegDataUri(photoBase64);
  return JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    profile: data.profile && { ...data.profile, photoUri },
    settings: data.settings,
    rival: { ...data.rival, beastRounds: BEAST_ROUNDS },
    workouts: data.workouts,
    achievements: ACHIEVEMENTS.map(({ id, hidden }) => {
      const unlock = findUnlock(data.achievements, id);
      return {
        id,
        hidden,
        unlockedAt: unlock?.unlockedAt ?? null,
        workoutId: unlock?.workoutId ?? null,
      };
    }),
  });
}

/** The limit that a restore of the serialised `text` would exceed, if any. */
export function findExceededLimit(text: string, workoutCount: number): RefusalCause | null {
  if (workoutCount > MAX_WORKOUT_COUNT) return { kind: 'tooManyWorkouts' };
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTES ? { kind: 'tooLarge' } : null;
}

function createRefusal(cause: RefusalCause): ParseBackupResult {
  return { isValid: false, cause };
}

/** `issue` comes from BackupFileSchema, so its path consists of that schema's keys. */
function getIssueCause(issue: v.BaseIssue<unknown>): RefusalCause {
  const [section, ...keys] = issue.path?.map(({ key }) => key) ?? [];
  const index = keys.find((key) => typeof key === 'number');
  const field = keys.find((key) => typeof key === 'string') ?? null;
  if (section === 'workouts' && index !== undefined) {
    return {
      kind: 'invalidWorkout',
      workoutNumber: index + 1,
      field: field as keyof Workout | null,
    };
  }
  return { kind: 'invalidSection', section: section as BackupSection, field };
}

function findDuplicateIdIndex(workouts: readonly Workout[]): number {
  const seenIds = new Set<string>();
  for (const [index, { id }] of workouts.entries()) {
    if (seenIds.has(id)) return index;
    seenIds.add(id);
  }
  return -1;
}

function recalculateVerdict(workout: Workout): Workout {
  const verdict = calculateVerdict(workout);
  return verdict === workout.verdict ? workout : { ...workout, verdict };
}

/** Derived values are recomputed, so that an edited file cannot contradict the rules. */
function createBackup(file: BackupFile): Backup {
  const { exportedAt, profile, settings, rival } = file;
  const photoUri = profile?.photoUri;
  return {
    exportedAt,
    data: applyEarnedUnlocks({
      profile: profile && { ...profile, photoUri: null },
      settings,
      rival: { ...rival, beastBeaten: rival.beastBeaten || rival.mode !== 'beast' },
      workouts: sortWorkouts(file.workouts.map(recalculateVerdict)),
      achievements: file.achievements.flatMap(({ id, unlockedAt, workoutId }) =>
        unlockedAt === null ? [] : { id, unlockedAt, workoutId },
      ),
    }),
    photoDataUri:
      typeof photoUri === 'string' && PHOTO_DATA_URI_PATTERN.test(photoUri) ? photoUri : null,
  };
}

function validateBackup(json: unknown): ParseBackupResult {
  if (!v.is(BackupHeaderSchema, json)) return createRefusal({ kind: 'notBackup' });
  if (typeof json.schemaVersion === 'number' && json.schemaVersion > BACKUP_SCHEMA_VERSION) {
    return createRefusal({ kind: 'newerVersion' });
  }
  if (!('profile' in json || 'workouts' in json)) return createRefusal({ kind: 'notBackup' });
  if (Array.isArray(json.workouts) && json.workouts.length > MAX_WORKOUT_COUNT) {
    return createRefusal({ kind: 'tooManyWorkouts' });
  }

  const result = v.safeParse(BackupFileSchema, json, { abortEarly: true });
  if (!result.success) return createRefusal(getIssueCause(result.issues[0]));
  const duplicateIndex = findDuplicateIdIndex(result.output.workouts);
  if (duplicateIndex !== -1) {
    return createRefusal({ kind: 'duplicateId', workoutNumber: duplicateIndex + 1 });
  }
  return { isValid: true, backup: createBackup(result.output) };
}

/** Never throws: `bytes` is either a whole backup or refused with the first cause found. */
export function parseBackup(bytes: Uint8Array): ParseBackupResult {
  if (bytes.length > MAX_BACKUP_BYTES) return createRefusal({ kind: 'tooLarge' });

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim();
  } catch {
    return createRefusal({ kind: 'notText' });
  }
  if (text === '') return createRefusal({ kind: 'empty' });

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return createRefusal({ kind: text.startsWith('{') ? 'damaged' : 'notBackup' });
  }
  return validateBackup(json);
}
