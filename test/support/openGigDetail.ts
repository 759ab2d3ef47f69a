import type { Workspace } from '../../src/rules/workspace';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app and opens the first gig of `workspace`. */
export async function openGigDetail(
  workspace: Workspace,
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp({ workspace, ...options });
  const [gig] = workspace.gigs;
  if (gig.status === 'archived') await pressControl('checkbox', /^Archived/);
  await pressButton(new RegExp(gig.title));
  return app;
}

export async function pressGigMenuItem(label: string) {
  await pressButton('More actions');
  await pressButton(label);
}
