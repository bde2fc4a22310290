import { createRandomId } from '../services/randomId';

export const KEY_PREFIX = 'outround/';

type ValueKind = 'manifest' | 'chunk' | 'session';

const SEQUENCE_LENGTH = 15;

export function filterKeys(keys: readonly string[], kind: ValueKind): string[] {
  return keys.filter((key) => key.startsWith(`${KEY_PREFIX}${kind}/`)).sort();
}

export function getSessionKey(workoutId: string): string {
  return `${KEY_PREFIX}session/${workoutId}`;
}

/** A key that no value has yet. Keys of one kind sort by `sequence`. */
export function createKey(kind: 'manifest' | 'chunk', sequence: number): string {
  const paddedSequence = String(sequence).padStart(SEQUENCE_LENGTH, '0');
  return `${KEY_PREFIX}${kind}/${paddedSequence}-${createRandomId()}`;
}

export function getLastSequence(keys: readonly string[]): number {
  const sequences = keys.map((key) => Number(/\/(\d{15})-/.exec(key)?.[1] ?? 0));
  return Math.max(0, ...sequences);
}
