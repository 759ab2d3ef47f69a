import { findById } from '../rules/collections';
import { planReminders } from '../rules/reminders/planReminders';
import type { Workspace } from '../rules/workspace';
import type { Services } from '../services/Services';
import { hasPromptDenial, recordPromptDenial } from '../storage/reminderPrompt';
import { createSerialQueue } from '../storage/serialQueue';
import type { WorkspaceStore } from '../storage/workspaceStore';
import { subscribeToForeground } from './foreground';
import { reconcileReminders } from './reconcileReminders';

/** Lets a launch or a save render first, and merges consecutive changes into one run. */
const SYNC_DELAY_MS = 250;

/** Keeps the scheduled notifications equal to `planReminders`. Methods do not use `this`. */
export interface ReminderSync {
  /** Syncs now, on each return to the foreground and after each change. Returns the stop function. */
  start(): () => void;
  /** Whether the last run lacked the permission or failed. False before the first run. */
  isBlocked(): boolean;
  subscribe(listener: () => void): () => void;
}

/** An import also appends agreements, but always together with their gigs. */
function isAgreementConfirmation(before: Workspace, after: Workspace): boolean {
  if (after.agreements.length <= before.agreements.length) return false;
  return findById(before.gigs, after.agreements.at(-1)?.gigId) !== undefined;
}

async function promptForPermission({ reminders, storage }: Services): Promise<void> {
  if ((await reminders.getPermission()) !== 'undetermined') return;
  if (await hasPromptDenial(storage)) return;
  if ((await reminders.requestPermission()) !== 'granted') await recordPromptDenial(storage);
}

/** Resolves to whether every reminder is scheduled and permitted. */
async function scheduleReminders(
  { reminders, clock, locale }: Services,
  workspace: Workspace,
): Promise<boolean> {
  const isGranted = (await reminders.getPermission()) === 'granted';
  // An empty plan cancels reminders that would be stale by the time the permission returns.
  const plan = isGranted ? planReminders(workspace, { now: clock.getNow(), locale }) : [];
  const isReconciled = await reconcileReminders(reminders, plan);
  return isGranted && isReconciled;
}

export function createReminderSync(services: Services, store: WorkspaceStore): ReminderSync {
  const enqueueTask = createSerialQueue();
  const listeners = new Set<() => void>();
  let isBlocked = false;
  let isPromptPending = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function runSync(): Promise<void> {
    if (isPromptPending) {
      isPromptPending = false;
      // After a failure the permission is still undetermined, so the next confirmation retries.
      await promptForPermission(services).catch(() => undefined);
    }
    isBlocked = !(await scheduleReminders(services, store.getState()).catch(() => false));
    listeners.forEach((listener) => listener());
  }

  function requestSync(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => enqueueTask(runSync), SYNC_DELAY_MS);
  }

  function startSync(): () => void {
    let previousWorkspace = store.getState();
    const unsubscribeFromStore = store.subscribe(() => {
      isPromptPending ||= isAgreementConfirmation(previousWorkspace, store.getState());
      previousWorkspace = store.getState();
      requestSync();
    });
    const unsubscribeFromForeground = subscribeToForeground(requestSync);
    requestSync();

    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
      clearTimeout(timeoutId);
    };
  }

  return {
    start: startSync,
    isBlocked: () => isBlocked,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
