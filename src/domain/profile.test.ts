import * as fc from 'fast-check';
import {
  getWeightRange,
  getWeightText,
  parseNickname,
  parseWeight,
  WEIGHT_UNITS,
  type WeightUnit,
} from './profile';
import { estimateCalories } from './score';

function getWeightKg(text: string, unit: WeightUnit): number {
  const result = parseWeight(text, unit);
  if (!result.isValid || result.value === null) throw new Error(`No weight in text "${text}"`);
  return result.value;
}

describe('parseNickname', () => {
  test.each([
    ['20 Hangul syllables', '가'.repeat(20), '가'.repeat(20)],
    ['20 decomposed Hangul syllables', '한'.normalize('NFD').repeat(20), '한'.repeat(20)],
    ['20 emoji', '💪'.repeat(20), '💪'.repeat(20)],
    ['surrounding spaces', ' Jordan ', 'Jordan'],
  ])('accepts %s', (_name, text, expected) => {
    expect(parseNickname(text)).toEqual({ isValid: true, value: expected });
  });

  test.each(['', '   ', '\u3000'])('requires more than %j', (text) => {
    expect(parseNickname(text)).toEqual({ isValid: false, error: 'required' });
  });

  test('refuses a 21st character', () => {
    expect(parseNickname('가'.repeat(21))).toEqual({ isValid: false, error: 'tooLong' });
  });
});

describe('parseWeight', () => {
  test.each(['72.5', '72,5', ' 72.5 ', '７２．５', '７２，５', '72.5kg', '72.5 KG', '72.5㎏'])(
    'reads %j as 72.5 kg',
    (text) => {
      expect(parseWeight(text, 'kg')).toEqual({ isValid: true, value: 72.5 });
    },
  );

  test('accepts a trailing separator, which precedes a typed decimal', () => {
    expect(getWeightKg('72,', 'kg')).toBe(72);
  });

  test.each(['72abc', '29,9', '250,1', '-72', '1e2', '0x50', '7 2', '72,5,1', '.', '160 lb'])(
    'refuses %j in kg',
    (text) => {
      expect(parseWeight(text, 'kg')).toEqual({ isValid: false, error: 'outOfRange' });
    },
  );

  test('reads a blank text as no weight', () => {
    expect(parseWeight(' ', 'kg', 80)).toEqual({ isValid: true, value: null });
  });

  test.each([
    ['72,5', 'kg', 193],
    ['180', 'lb', 218],
  ] as const)('%s %s burns an estimated %i kcal in a full workout', (text, unit, expected) => {
    expect(estimateCalories(getWeightKg(text, unit), 1200)).toBe(expected);
  });

  test.each(WEIGHT_UNITS)('accepts exactly the range that the %s error names', (unit) => {
    const { min, max } = getWeightRange(unit);

    const results = [min - 0.1, min, max, max + 0.1].map(
      (weight) => parseWeight(weight.toFixed(1), unit).isValid,
    );

    expect(results).toEqual([false, true, true, false]);
  });

  test('a weight typed in lb reopens as typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 662, max: 5511 }), (tenths) => {
        const text = String(tenths / 10);

        expect(getWeightText(getWeightKg(text, 'lb'), 'lb')).toBe(text);
      }),
    );
  });

  test('an untouched weight is unchanged in either unit', () => {
    const weightArbitrary = fc.double({ min: 30, max: 250, noNaN: true });
    fc.assert(
      fc.property(weightArbitrary, fc.constantFrom(...WEIGHT_UNITS), (weightKg, unit) => {
        const result = parseWeight(getWeightText(weightKg, unit), unit, weightKg);

        expect(result).toEqual({ isValid: true, value: weightKg });
      }),
    );
  });
});
