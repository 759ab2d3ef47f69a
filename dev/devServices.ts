import type { Entitlement } from '../src/rules/records';
import { createSuccess, type Rule } from '../src/rules/rule';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import type { Services } from '../src/services/Services';
import { listKeys } from '../src/storage/entries';
import { APP_KEY_PREFIX, INDEX_KEY } from '../src/storage/keys';
import { parseIndex } from '../src/storage/storageIndex';
import { createWorkspaceStore } from '../src/storage/workspaceStore';
import { generateWorkspace } from './generatedWorkspace';
import { createLocalBilling } from './localBilling';
import { createMemoryStorage } from './memoryStorage';
import { createSampleWorkspace } from './sampleWorkspace';
import type { DevSettings } from './settings';
import { UNRESPONSIVE_BILLING } from './unresponsiveBilling';

type Seed = Exclude<DevSettings['workspace'], 'empty'>;

const replaceWithSeed: Rule<Seed> = (_workspace, seed, { now }) =>
  createSuccess(seed === 'sample' ? createSampleWorkspace(now) : generateWorkspace(seed, now));

async function seedEmptyStorage(services: Services, seed: Seed): Promise<void> {
  const storedKeys = await listKeys(services.storage, APP_KEY_PREFIX);
  if (storedKeys.length > 0) return;

  const store = createWorkspaceStore(services);
  await store.load();
  const result = await store.dispatch(replaceWithSeed, seed);
  if (!result.ok && result.error.code === 'save_failed') {
    // Keys left by the failed save would prevent seeding on the next launch.
    await store.reset();
    throw new Error(`Cannot save workspace=${seed}. If it exceeds the quota, set storage=memory.`);
  }
}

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
  const billingBySetting = {
    local: createLocalBilling(deviceServices.clock, () => readCachedEntitlement(storage)),
    none: null,
    unresponsive: UNRESPONSIVE_BILLING,
  };
  const services = { ...deviceServices, storage, billing: billingBySetting[settings.billing] };

  if (settings.workspace !== 'empty') await seedEmptyStorage(services, settings.workspace);
  return services;
}
