import type { AppData } from '../../src/domain/appData';
import type { Session } from '../../src/domain/schemas';
import type { Services } from '../../src/services/services';
import { StateWriter } from '../../src/storage/StateWriter';
import { loadState } from '../../src/storage/loadState';

/** Replaces the contents of `services.keyValue` through the app's own writer. */
export async function storeData(
  services: Pick<Services, 'keyValue' | 'clock'>,
  data: AppData,
  session: Session | null = null,
): Promise<void> {
  const writer = new StateWriter(services, (await loadState(services.keyValue)).index);
  if (session) await writer.writeSession(session);
  await writer.replaceData(data, session);
  await writer.removeObsoleteValues();
}
