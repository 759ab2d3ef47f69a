import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { Workspace } from '../../src/rules/workspace';
import type { Services } from '../../src/services/Services';
import { buildWorkspace } from './builders';
import { createFakeServices } from './fakeServices';
import { flushUpdates } from './interactions';
import { readStoredWorkspace, seedStore } from './stores';

interface Options extends Partial<Services> {
  /** Null renders a fresh install, or whatever `storage` already holds. */
  workspace?: Workspace | null;
}

/** Mounts the whole app, with real navigation and the real store, on fake services. */
export async function renderApp({ workspace = buildWorkspace(), ...overrides }: Options = {}) {
  const services = createFakeServices(overrides);
  if (workspace) await seedStore(services.storage, workspace);

  async function launchApp() {
    render(<App services={services} />);
    await flushUpdates();
  }

  await launchApp();
  return {
    services,
    readWorkspace: () => readStoredWorkspace(services.storage),
    restartApp: async () => {
      screen.unmount();
      await launchApp();
    },
  };
}
