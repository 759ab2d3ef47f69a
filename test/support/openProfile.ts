import { openTab } from './interactions';
import { renderApp } from './renderApp';

export async function openProfile(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Profile');
  return app;
}
