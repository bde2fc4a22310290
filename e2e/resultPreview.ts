import { readFileSync } from 'node:fs';
import { PHOTO_KEY_PREFIX } from '../dev/browser/storageKeys';
import type { AppData } from '../src/domain/appData';
import { buildData, buildSessionAtTimeUp } from '../test/builders';

export const PHOTO_FILE_NAME = 'portrait.jpg';

/** The `extraValues` that store a photo as PHOTO_FILE_NAME. */
export const PHOTO_VALUES = {
  [PHOTO_KEY_PREFIX + PHOTO_FILE_NAME]: readFileSync('test/fixtures/portrait.jpg', 'base64'),
};

/** Preview options that open on the Result of a workout with `rounds` rounds and 5 partial reps. */
export function getResultOptions(rounds: number, data: AppData = buildData()) {
  return { data, session: buildSessionAtTimeUp({ data, rounds, movementCount: 1 }) };
}
