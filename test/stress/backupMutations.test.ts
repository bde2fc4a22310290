import * as fc from 'fast-check';
import set from 'lodash/set';
import { backup as texts } from '../../src/locales/en/backup';
import { parseBackup, serializeBackup } from '../../src/storage/backup';
import { buildDailyWorkouts, buildData } from '../builders';
import { createServicesWithData, launchStore } from '../storeDriver';
import { STRESS_RUN_COUNT, STRESS_TIMEOUT_MS } from './runCount';

const EXPORTED_AT = '2027-01-10T10:00:00+09:00';
const originalText = serializeBackup(
  buildData({
    profile: { nickname: '철수💪' },
    rival: { beastBeaten: true, mode: 'target', targetRounds: 15 },
    workouts: buildDailyWorkouts([
      { rounds: 3, completed: false, pausedSec: 20 },
      { rounds: 13, note: '밴드' },
      { adjusted: true },
    ]),
  }),
  'anBlZw==',
  EXPORTED_AT,
);
const originalBytes = Buffer.from(originalText);

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  const childPaths = Object.entries(value).flatMap(([key, child]) =>
    listPaths(child, [...path, key]),
  );
  return path.length === 0 ? childPaths : [path, ...childPaths];
}

const BOUNDARY_VALUES = [
  ...[undefined, null, true, false, '', ' ', [], {}, '__proto__', '\ud800'],
  ...[-1, 0, 0.5, 29, 30, 999, 1000, 1200, 1201, 1e10, 1e308],
  ...[
    '1900-01-01T00:00:00+23:59',
    '1900-01-01T00:00:00Z',
    '2999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
  ],
];

const fieldMutationArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...listPaths(JSON.parse(originalText))),
      fc.oneof(
        { arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 4 },
        fc.jsonValue({ maxDepth: 1 }),
      ),
    ),
    { minLength: 1, maxLength: 2 },
  )
  .map((mutations) => {
    const document = mutations.reduce(
      (current, [path, value]) => set(current, path, structuredClone(value)),
      JSON.parse(originalText),
    );
    return Buffer.from(JSON.stringify(document));
  });

const byteMutationArbitrary = fc
  .tuple(
    fc.nat(originalBytes.length),
    fc.oneof(fc.nat(2), fc.nat(originalBytes.length)),
    fc.uint8Array({ maxLength: 2 }),
  )
  .map(([offset, removedCount, insertedBytes]) =>
    Buffer.concat([
      originalBytes.subarray(0, offset),
      insertedBytes,
      originalBytes.subarray(offset + removedCount),
    ]),
  );

function expectDescribedCause({ kind, section, field }) {
  expect(texts.cause).toHaveProperty([kind]);
  if (kind === 'invalidSection') expect(texts.section).toHaveProperty([section]);
  if (kind === 'invalidWorkout' && field !== null)
    expect(texts.workoutField).toHaveProperty([field]);
}

async function expectRestoredWhole(bytes, data) {
  const app = await launchStore(await createServicesWithData(buildData()));
  await app.restoreData(data, null);
  const restartedState = (await launchStore(app.services)).getState();

  expect(data.workouts).toHaveLength(JSON.parse(bytes.toString()).workouts.length);
  expect(restartedState).toMatchObject({ data, hasReadError: false });
  expect(parseBackup(Buffer.from(serializeBackup(data, null, EXPORTED_AT))).backup?.data).toEqual(
    data,
  );
}

test(
  'a mutated backup is restored whole or refused with a cause',
  async () => {
    const property = fc.asyncProperty(
      fc.oneof(fieldMutationArbitrary, byteMutationArbitrary),
      async (bytes) => {
        const result = parseBackup(bytes);
        if (result.isValid) await expectRestoredWhole(bytes, result.backup.data);
        else expectDescribedCause(result.cause);
      },
    );
    await fc.assert(property, { numRuns: STRESS_RUN_COUNT });
  },
  STRESS_TIMEOUT_MS,
);
