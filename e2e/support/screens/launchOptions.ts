import type { Workspace } from '../../../src/rules/workspace';
import { buildWorkspace } from '../../../test/support/builders';

export function getFreshInstallOptions() {
  return { workspace: null };
}

export function getEmptyWorkspaceOptions() {
  return { workspace: buildWorkspace() };
}

export function getFreePlanOptions(workspace: Workspace) {
  return { workspace: { ...workspace, entitlement: null } };
}
