import { NO_ENTITLEMENT } from '../../dev/localBilling';
import { buildWorkspace, PREMIUM_ENTITLEMENT } from '../support/builders';
import { createFakeBilling } from '../support/fakeBilling';
import { flushUpdates, openTab, pressButton, returnToForeground } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const DELAY_MS = 10_000;
const PREMIUM_WORKSPACE = buildWorkspace({ entitlement: PREMIUM_ENTITLEMENT });

function delayFirstResponse(billing: ReturnType<typeof createFakeBilling>) {
  billing.getEntitlement.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, DELAY_MS, NO_ENTITLEMENT)),
  );
  return billing;
}

test('launch caches a subscription that has expired', async () => {
  const billing = createFakeBilling({ outcome: 'expired' });
  const { readWorkspace } = await renderApp({ billing, workspace: PREMIUM_WORKSPACE });

  expect((await readWorkspace()).entitlement.premiumActive).toBe(false);
});

test('a return to the foreground caches a cancelled renewal', async () => {
  const billing = createFakeBilling({ entitlement: PREMIUM_ENTITLEMENT });
  const { readWorkspace } = await renderApp({ billing, workspace: PREMIUM_WORKSPACE });
  billing.getEntitlement.mockResolvedValue({ ...PREMIUM_ENTITLEMENT, willRenew: false });
  await returnToForeground();

  expect((await readWorkspace()).entitlement.willRenew).toBe(false);
});

test('a failed call keeps the cache', async () => {
  const billing = createFakeBilling({ outcome: 'failure' });
  const { readWorkspace } = await renderApp({ billing, workspace: PREMIUM_WORKSPACE });

  expect(billing.getEntitlement).toHaveBeenCalled();
  expect((await readWorkspace()).entitlement).toEqual(PREMIUM_ENTITLEMENT);
});

test('the store is not called offline', async () => {
  const billing = createFakeBilling();
  await renderApp({ billing, isOnline: async () => false });

  expect(billing.getEntitlement).not.toHaveBeenCalled();
});

test.each([
  ['free', null],
  ['Premium', PREMIUM_ENTITLEMENT],
])('an unchanged %s plan is not written', async (_name, entitlement) => {
  const billing = createFakeBilling({ entitlement });
  const { services } = await renderApp({ billing, workspace: buildWorkspace({ entitlement }) });
  const setItem = jest.spyOn(services.storage, 'setItem');
  await returnToForeground();

  expect(billing.getEntitlement).toHaveBeenCalledTimes(2);
  expect(setItem).not.toHaveBeenCalled();
});

test('a stale response does not overwrite a later purchase', async () => {
  const { readWorkspace } = await renderApp({ billing: delayFirstResponse(createFakeBilling()) });
  await openTab('Profile');
  await pressButton('Get Premium');
  await pressButton('Subscribe');
  await flushUpdates(DELAY_MS);

  expect((await readWorkspace()).entitlement.premiumActive).toBe(true);
});

test('a stale response does not overwrite a later refresh that changed nothing', async () => {
  const billing = delayFirstResponse(createFakeBilling({ entitlement: PREMIUM_ENTITLEMENT }));
  const { readWorkspace } = await renderApp({ billing, workspace: PREMIUM_WORKSPACE });
  await returnToForeground();
  await flushUpdates(DELAY_MS);

  expect((await readWorkspace()).entitlement).toEqual(PREMIUM_ENTITLEMENT);
});
