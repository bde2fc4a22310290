import * as v from 'valibot';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './constants';
import { NicknameSchema, type Profile, type Settings, WeightKgSchema } from './schemas';
import { normalizeText } from './text';

export type WeightUnit = Settings['weightUnit'];
export const WEIGHT_UNITS: readonly WeightUnit[] = ['kg', 'lb'];

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
/** A number with a decimal point or comma, then an optional unit. */
const WEIGHT_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:(kg|lb)s?)?$/;

export type FieldResult<Value, ErrorCode extends string> =
  { isValid: true; value: Value } | { isValid: false; error: ErrorCode };

/** `weightKg` in `unit`, to one decimal place. */
export function convertWeight(weightKg: number, unit: WeightUnit): number {
  return Math.round((weightKg / KG_PER_UNIT[unit]) * 10) / 10;
}

/** The limits in `unit`, rounded inwards so that both are accepted. */
export function getWeightRange(unit: WeightUnit): { min: number; max: number } {
  return {
    min: Math.ceil((MIN_WEIGHT_KG / KG_PER_UNIT[unit]) * 10) / 10,
    max: Math.floor((MAX_WEIGHT_KG / KG_PER_UNIT[unit]) * 10) / 10,
  };
}

export function getWeightText(weightKg: Profile['weightKg'], unit: WeightUnit): string {
  return weightKg === null ? '' : String(convertWeight(weightKg, unit));
}

export function parseNickname(text: string): FieldResult<string, 'required' | 'tooLong'> {
  const result = v.safeParse(NicknameSchema, text);
  if (result.success) return { isValid: true, value: result.output };
  return { isValid: false, error: normalizeText(text) === '' ? 'required' : 'tooLong' };
}

/**
 * The weight in kilograms; null for a blank `text`. The text of `savedWeightKg` gives that weight
 * exactly, so that saving a form does not replace it with its rounded form.
 */
export function parseWeight(
  text: string,
  unit: WeightUnit,
  savedWeightKg: Profile['weightKg'] = null,
): FieldResult<Profile['weightKg'], 'outOfRange'> {
  // NFKC turns full-width digits and punctuation, and "㎏", into ASCII.
  const asciiText = text.normalize('NFKC').trim().toLowerCase();
  if (asciiText === '') return { isValid: true, value: null };
  if (asciiText === getWeightText(savedWeightKg, unit)) {
    return { isValid: true, value: savedWeightKg };
  }
  const [, amount, typedUnit = unit] = WEIGHT_PATTERN.exec(asciiText) ?? [];
  if (amount === undefined || typedUnit !== unit) return { isValid: false, error: 'outOfRange' };
  const weightKg = Number(amount.replace(',', '.')) * KG_PER_UNIT[unit];
  return v.is(WeightKgSchema, weightKg)
    ? { isValid: true, value: weightKg }
    : { isValid: false, error: 'outOfRange' };
}
