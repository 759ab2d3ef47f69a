import { createDevServices } from '../../dev/devServices';
import { parseSettings } from '../../dev/settings';
import { cacheEntitlement } from '../../src/rules/plan';
import type { Services } from '../../src/services/Services';
import { createWorkspaceStore } from '../../src/storage/workspaceStore';
import { PREMIUM_ENTITLEMENT } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';

async function launchApp(queryString: string, deviceServices: Services = createFakeServices()) {
  const services = await createDevServices(deviceServices, parseSettings({}, queryString));
  const store = createWorkspaceStore(services);
  await store.load();
  return { billing: services.billing, store };
}

test('has no billing with billing=none', async () => {
  const { billing } = await launchApp('billing=none');

  expect(billing).toBeNull();
});

test.each(['', 'storage=memory&workspace=sample'])(
  'leaves device storage empty with settings "%s"',
  async (queryString) => {
    const deviceServices = createFakeServices();

    await launchApp(queryString, deviceServices);

    expect(await deviceServices.storage.getAllKeys()).toEqual([]);
  },
);

test('seeds only on the first launch', async () => {
  const deviceServices = createFakeServices();
  await launchApp('workspace=5', deviceServices);

  const { store } = await launchApp('workspace=20', deviceServices);

  expect(store.getState().gigs).toHaveLength(5);
});

test('reports a failed seed and leaves the storage empty', async () => {
  const deviceServices = createFakeServices();
  const { setItem } = deviceServices.storage;
  deviceServices.storage.setItem = jest
    .fn()
    .mockImplementationOnce(setItem)
    .mockRejectedValue(new Error('QuotaExceededError'));

  await expect(launchApp('workspace=20', deviceServices)).rejects.toThrow('set storage=memory');
  expect(await deviceServices.storage.getAllKeys()).toEqual([]);
});

test('reports the sample workspace as Premium', async () => {
  const { billing } = await launchApp('workspace=sample');

  expect(await billing?.getEntitlement()).toMatchObject({ premiumActive: true });
});

test('keeps a cached purchase across a restart', async () => {
  const deviceServices = createFakeServices();
  const { store } = await launchApp('', deviceServices);
  await store.dispatch(cacheEntitlement, PREMIUM_ENTITLEMENT);

  const { billing } = await launchApp('', deviceServices);

  expect(await billing?.getEntitlement()).toEqual(PREMIUM_ENTITLEMENT);
});

test('reads only the index and the entitlement from seeded storage', async () => {
  const deviceServices = createFakeServices();
  await launchApp('workspace=sample', deviceServices);
  const getItemSpy = jest.spyOn(deviceServices.storage, 'getItem');

  const { billing } = await createDevServices(
    deviceServices,
    parseSettings({}, 'workspace=sample'),
  );
  await billing?.getEntitlement();

  expect(getItemSpy).toHaveBeenCalledTimes(2);
});
