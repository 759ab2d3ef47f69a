import { buildAgreedWorkspace } from './builders';
import { flushUpdates, openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

type Options = Parameters<typeof renderApp>[0];

export async function openAgreementList(options?: Options) {
  const app = await renderApp({ workspace: buildAgreedWorkspace(), ...options });
  await openTab('Agreements');
  return app;
}

/** Opens the agreement of the default gig of `buildGig`. */
export async function openAgreementDetail(options?: Options) {
  const app = await openAgreementList(options);
  await pressButton(/Logo for a corner café/);
  return app;
}

export function waitForReminderSync() {
  return flushUpdates(500);
}
