import type { Id } from '../rules/records';
import { createFailure, type RuleFailure } from '../rules/rule';
import type { Workspace } from '../rules/workspace';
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

/** The collections that the ids of a `FormDraftKey` can refer to. */
const EDITABLE_COLLECTION_NAMES = [
  'paymentLinks',
  'gigs',
  'agreements',
  'milestones',
  'pitches',
] as const;

function convertToFailure(exception: unknown): RuleFailure {
  console.error('store.dispatch rejected.', exception);
  return createFailure('save_failed', 'Not saved, because something went wrong. Try again.');
}

function hasEditableRecord(workspace: Workspace, id: Id): boolean {
  return EDITABLE_COLLECTION_NAMES.some((name) =>
    workspace[name].some((record) => record.id === id),
  );
}

export function createRuntime(services: Services): Runtime {
  const store = createWorkspaceStore(services);
  const formDrafts = createFormDraftStore(services.storage);
  const reminderSync = createReminderSync(services, store);

  const dispatch: Runtime['dispatch'] = async (rule, input) => {
    const result = await store.dispatch(rule, input).catch(convertToFailure);
    if (result.ok) {
      formDrafts.removeOrphans((id) => hasEditableRecord(result.change.after, id));
    } else if (result.error.code === 'save_conflict') {
      // Adopts the revision of the other browser tab, so that a retry can succeed.
      await store.load();
    }
    return result;
  };

  return { services, store, formDrafts, reminderSync, dispatch };
}
