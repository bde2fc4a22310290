/** An in-memory store. Replace `shouldFail` to reject operations; a rejected one changes nothing. */
export function createFakeKeyValue(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));

  function checkFailure(operation: string, key: string) {
    if (fake.shouldFail(operation, key)) throw new Error(`Simulated failure: ${operation} ${key}`);
  }

  const fake = {
    values,
    /** Every successful write, in order. */
    writes: [] as { key: string; value: string }[],
    shouldFail: (_operation: string, _key: string) => false,
    getItem: async (key: string) => {
      checkFailure('getItem', key);
      return values.get(key) ?? null;
    },
    setItem: async (key: string, value: string) => {
      checkFailure('setItem', key);
      values.set(key, value);
      fake.writes.push({ key, value });
    },
    removeItem: async (key: string) => {
      checkFailure('removeItem', key);
      values.delete(key);
    },
    getAllKeys: async () => {
      checkFailure('getAllKeys', '');
      return [...values.keys()];
    },
  };
  return fake;
}
