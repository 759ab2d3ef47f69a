import type { Entitlement } from '../src/rules/records';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import type { Services } from '../src/services/Services';
import { INDEX_KEY } from '../src/storage/keys';
import { parseIndex } from '../src/storage/storageIndex';
import { createLocalBilling } from './localBilling';
import { createMemoryStorage } from './memoryStorage';
import type { DevSettings } from './settings';

/** Reads only the index and the entitlement document, so its cost is independent of the gig count. */
async function readCachedEntitlement(storage: KeyValueStorage): Promise<Entitlement | null> {
  const indexText = await storage.getItem(INDEX_KEY);
  const documentKey = indexText && parseIndex(indexText).documentKeys.entitlement[0];
  if (!documentKey) return null;

  const documentText = await storage.getItem(documentKey);
  if (documentText === null) throw new Error(`${documentKey} is indexed but absent.`);
  return JSON.parse(documentText)[0] ?? null;
}

/** Applies `settings` to `deviceServices`, and resolves once the storage is seeded. */
export async function createDevServices(
  deviceServices: Services,
  settings: DevSettings,
): Promise<Services> {
  const storage = settings.storage === 'memory' ? createMemoryStorage() : deviceServices.storage;
  const billing =
    settings.billing === 'local'
      ? createLocalBilling(deviceServices.clock, () => readCachedEntitlement(storage))
      : null;
  const services = { ...deviceServices, storage, billing };

  return services;
}
