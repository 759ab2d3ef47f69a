import { findById } from '../rules/collections';
import { createFailure, type RuleFailure } from '../rules/rule';
import type { Services } from '../services/Services';
import { createFormDraftStore, type FormDraftStore } from '../storage/formDraftStore';
import { createWorkspaceStore, type WorkspaceStore } from '../storage/workspaceStore';
import { createReminderSync, type ReminderSync } from './reminderSync';

/** The long-lived objects of one app instance. */
export interface Runtime {
  services: Services;
  store: WorkspaceStore;
  formDrafts: FormDraftStore;
  reminderSync: ReminderSync;
  /** `store.dispatch`, followed by the cleanup that its result requires. Never rejects. */
  dispatch: WorkspaceStore['dispatch'];
}

function convertToFailure(exception: unknown): RuleFailure {
  console.error('store.dispatch rejected.', exception);
  return createFailure('save_failed', 'Not saved, because something went wrong. Try again.');
}

export function createRuntime(services: Services): Runtime {
  const store = createWorkspaceStore(services);
  const formDrafts = createFormDraftStore(services.storage);
  const reminderSync = createReminderSync(services, store);

  const dispatch: Runtime['dispatch'] = async (rule, input) => {
    const result = await store.dispatch(rule, input).catch(convertToFailure);
    if (result.ok) {
      const { gigs } = result.change.after;
      formDrafts.removeOrphans((gigId) => findById(gigs, gigId) !== undefined);
    } else if (result.error.code === 'save_conflict') {
      // Adopts the revision of the other browser tab, so that a retry can succeed.
      await store.load();
    }
    return result;
  };

  return { services, store, formDrafts, reminderSync, dispatch };
}
