import * as fc from 'fast-check';
import { buildDailyWorkouts, buildData, buildWorkout } from '../../test/builders';
import backupV1 from '../../test/fixtures/backup-v1.json';
import { INITIAL_DATA } from '../domain/appData';
import { MAX_WORKOUT_COUNT } from '../domain/constants';
import { toLocalTimestamp } from '../domain/dates';
import { deleteWorkout } from '../domain/history';
import { normalizeText } from '../domain/text';
import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from './backup';

const EXPORTED_AT = '2027-01-10T10:00:00+09:00';
const PHOTO_BASE64 = 'cGhvdG8=';
const data = buildData({
  profile: { nickname: '철수💪' },
  workouts: buildDailyWorkouts([{ rounds: 10 }, { rounds: 13 }]),
});
const file = JSON.parse(serializeBackup(data, null, EXPORTED_AT));

function parseText(text: string) {
  return parseBackup(new TextEncoder().encode(text));
}

function parseFile(overrides: object) {
  return parseText(JSON.stringify({ ...file, ...overrides }));
}

function getBackup(result: ReturnType<typeof parseBackup>) {
  if (!result.isValid) throw new Error(`Backup refused: ${JSON.stringify(result.cause)}`);
  return result.backup;
}

function getCause(result: ReturnType<typeof parseBackup>) {
  return result.isValid ? null : result.cause;
}

describe('serializeBackup', () => {
  test('lists all 20 achievements, 5 of them hidden', () => {
    expect(file.achievements).toHaveLength(20);
    expect(file.achievements.filter(({ hidden }: { hidden: boolean }) => hidden)).toHaveLength(5);
  });

  test("states the Beast's rounds", () => {
    expect(file.rival.beastRounds).toBe(12);
  });

  test('embeds the photo as a data URI', () => {
    const text = serializeBackup(data, PHOTO_BASE64, EXPORTED_AT);

    expect(getBackup(parseText(text)).photoDataUri).toBe(`data:image/jpeg;base64,${PHOTO_BASE64}`);
  });
});

describe('parseBackup restores', () => {
  test('a version 1 file without the optional fields', () => {
    const backup = getBackup(parseText(JSON.stringify(backupV1)));

    expect(backup.data).toMatchObject({
      profile: backupV1.profile,
      settings: { ...INITIAL_DATA.settings, ...backupV1.settings },
      rival: { beastBeaten: true, mode: 'best' },
      workouts: backupV1.workouts,
    });
  });

  test.each([
    ['a byte order mark', `\uFEFF${JSON.stringify(file)}`],
    ['indentation and CRLF', JSON.stringify(file, null, 2).replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(file).reverse()))],
  ])('a file with %s', (_name, text) => {
    expect(getBackup(parseText(text)).data).toEqual(data);
  });

  test.each([
    ['unknown keys', { extra: 1, workouts: data.workouts.map((one) => ({ ...one, extra: 1 })) }],
    ['an unknown achievement id', { achievements: [...file.achievements, { id: 'future' }] }],
    ['unordered workouts', { workouts: data.workouts.toReversed() }],
    ['no achievements', { achievements: [] }],
    ['wrong verdicts', { workouts: data.workouts.map((one) => ({ ...one, verdict: 'tie' })) }],
    ['a Beast win that the rival state omits', { rival: INITIAL_DATA.rival }],
  ])('a file with %s', (_name, overrides) => {
    expect(getBackup(parseFile(overrides)).data).toEqual(data);
  });

  test('a personal rival as having beaten the Beast', () => {
    const rival = { beastBeaten: false, mode: 'target', targetRounds: 20 };

    expect(getBackup(parseFile({ rival })).data.rival).toEqual({ ...rival, beastBeaten: true });
  });

  test('the achievements of a deleted workout', () => {
    const remainingData = deleteWorkout(data, data.workouts[1]!.id);

    const backup = getBackup(parseText(serializeBackup(remainingData, null, EXPORTED_AT)));

    expect(backup.data.achievements).toEqual(data.achievements);
  });

  test.each(['https://example.com/a.jpg', 'file:///a.jpg', 'data:text/html;base64,YQ==', 7])(
    'without a photo when photoUri is %p',
    (photoUri) => {
      const backup = getBackup(parseFile({ profile: { ...file.profile, photoUri } }));

      expect(backup).toMatchObject({ photoDataUri: null, data: { profile: { photoUri: null } } });
    },
  );

  test('a full history with the longest Korean note on every workout', () => {
    const overrides = { rounds: 25, note: '밴'.repeat(200) };
    const workouts = buildDailyWorkouts(Array(MAX_WORKOUT_COUNT).fill(overrides));

    const backup = getBackup(parseText(serializeBackup({ ...data, workouts }, null, EXPORTED_AT)));

    expect(backup.data.workouts).toHaveLength(MAX_WORKOUT_COUNT);
  });
});

describe('parseBackup refuses', () => {
  test.each([
    ['an empty file', '', 'empty'],
    ['white space', ' \r\n', 'empty'],
    ['a truncated file', JSON.stringify(file).slice(0, -40), 'damaged'],
    ['a CSV file', 'Date,Rounds\r\n2027-01-08,12', 'notBackup'],
    ['another JSON object', '{"name":"other"}', 'notBackup'],
    ['another versioned JSON object', '{"schemaVersion":1}', 'notBackup'],
    ['a JSON array', '[]', 'notBackup'],
    ['JSON null', 'null', 'notBackup'],
    ['a newer version of any shape', '{"schemaVersion":2}', 'newerVersion'],
  ])('%s', (_name, text, kind) => {
    expect(getCause(parseText(text))).toEqual({ kind });
  });

  test('UTF-16 text', () => {
    const bytes = Buffer.from(`\uFEFF${JSON.stringify(file)}`, 'utf16le');

    expect(getCause(parseBackup(bytes))).toEqual({ kind: 'notText' });
  });

  test('one byte over the size limit', () => {
    const bytes = new Uint8Array(MAX_BACKUP_BYTES + 1);

    expect(getCause(parseBackup(bytes))).toEqual({ kind: 'tooLarge' });
  });

  test('too many workouts, before validating them', () => {
    const workouts = Array(MAX_WORKOUT_COUNT + 1).fill(null);

    expect(getCause(parseFile({ workouts }))).toEqual({ kind: 'tooManyWorkouts' });
  });

  test('a duplicate workout id', () => {
    const workouts = [...data.workouts, data.workouts[0]];

    expect(getCause(parseFile({ workouts }))).toEqual({ kind: 'duplicateId', workoutNumber: 3 });
  });

  test.each([
    ['partialReps', 30],
    ['roundTimes', [100, 90]],
    ['roundTimes', [100, '200']],
    ['startedAt', '2027-02-30T07:00:00+09:00'],
    ['rounds', undefined],
  ])('a workout whose %s is %j', (field, value) => {
    const workouts = [data.workouts[0], { ...data.workouts[1], [field]: value }];

    const expectedCause = { kind: 'invalidWorkout', workoutNumber: 2, field };
    expect(getCause(parseFile({ workouts }))).toEqual(expectedCause);
  });

  test('a workout that is not an object', () => {
    const expectedCause = { kind: 'invalidWorkout', workoutNumber: 1, field: null };
    expect(getCause(parseFile({ workouts: [null] }))).toEqual(expectedCause);
  });

  test.each([
    ['rival', 'targetRounds', { beastBeaten: true, mode: 'target', targetRounds: null }],
    ['profile', 'weightKg', { ...file.profile, weightKg: 20 }],
    ['achievements', 'unlockedAt', [{ id: 'firstTie', unlockedAt: 'today', workoutId: null }]],
    ['workouts', null, {}],
    ['schemaVersion', null, '1'],
  ])('an invalid %s section (field %s)', (section, field, value) => {
    const expectedCause = { kind: 'invalidSection', section, field };
    expect(getCause(parseFile({ [section]: value }))).toEqual(expectedCause);
  });
});

describe('properties', () => {
  const createTextArbitrary = (maxLength: number) =>
    fc
      .string({ unit: 'binary', maxLength })
      .map(normalizeText)
      .filter((text) => text !== '' && [...text].length <= maxLength);
  const weightArbitrary = fc.double({ min: 30, max: 250, noNaN: true });
  const workoutArbitrary = fc
    .record(
      {
        id: fc.uuid(),
        startedAt: fc.integer({ min: 1.6e12, max: 1.9e12 }).map(toLocalTimestamp),
        completed: fc.boolean(),
        rounds: fc.nat(40),
        partialReps: fc.nat(29),
        rivalMode: fc.constantFrom('beast', 'best', 'target'),
        rivalRounds: fc.nat(40),
        weightUsedKg: weightArbitrary,
        pausedSec: fc.nat(5000),
        usedDefaultWeight: fc.boolean(),
        adjusted: fc.boolean(),
        note: createTextArbitrary(200),
      },
      { requiredKeys: ['id', 'startedAt'] },
    )
    .map(buildWorkout);
  const dataArbitrary = fc
    .record({
      profile: fc.record({
        nickname: createTextArbitrary(20),
        weightKg: fc.option(weightArbitrary),
      }),
      settings: fc.record({
        language: fc.constantFrom('ko', 'en', 'system'),
        theme: fc.constantFrom('light', 'dark', 'system'),
        weightUnit: fc.constantFrom('kg', 'lb'),
        soundEnabled: fc.boolean(),
        hapticsEnabled: fc.boolean(),
        lastBackupAt: fc.constantFrom(null, EXPORTED_AT),
      }),
      rival: fc.constantFrom(INITIAL_DATA.rival, {
        beastBeaten: true,
        mode: 'target' as const,
        targetRounds: 20,
      }),
      workouts: fc.uniqueArray(workoutArbitrary, { selector: ({ id }) => id }),
    })
    .map(buildData);

  test('serialising and then parsing gives the same state', () => {
    fc.assert(
      fc.property(dataArbitrary, (original) => {
        const backup = getBackup(parseText(serializeBackup(original, null, EXPORTED_AT)));

        expect(backup).toEqual({ exportedAt: EXPORTED_AT, data: original, photoDataUri: null });
      }),
    );
  });

  test('every truncation is refused', () => {
    const bytes = new TextEncoder().encode(JSON.stringify(file));
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), (length) => {
        expect(parseBackup(bytes.subarray(0, length)).isValid).toBe(false);
      }),
    );
  });
});
