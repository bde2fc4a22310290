/** Ten base-36 digits: unique enough for one phone's records, and not a secret. */
export function createRandomId(): string {
  return Math.random().toString(36).slice(2, 12).padEnd(10, '0');
}
