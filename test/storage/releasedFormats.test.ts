import { loadState } from '../../src/storage/loadState';
import { createFakeKeyValue } from '../fakes/fakeKeyValue';
import format1 from '../fixtures/storage-format-1.json';

// The fixture holds values exactly as the release wrote them. Never regenerate it.
test('values stored in format 1 load whole', async () => {
  const { data, sessions, hasReadError } = await loadState(createFakeKeyValue(format1.values));

  expect({ data, session: sessions[0], hasReadError }).toEqual({
    ...format1.expected,
    hasReadError: false,
  });
});
