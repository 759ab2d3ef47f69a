import { createFakeBilling } from './fakeBilling';
import { pressButton } from './interactions';
import { openProfile } from './openProfile';

export async function openPremium(options?: Parameters<typeof openProfile>[0]) {
  const app = await openProfile({ billing: createFakeBilling(), ...options });
  await pressButton('Get Premium');
  return { ...app, readEntitlement: async () => (await app.readWorkspace()).entitlement };
}
