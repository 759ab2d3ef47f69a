import type { KeyValueStorage } from '../services/KeyValueStorage';
import { runGuardedWrite } from './indexGuard';
import { REMINDER_PROMPT_KEY } from './keys';

/** Android still allows a prompt after the first denial, so the app records the denial itself. */
export function recordPromptDenial(storage: KeyValueStorage): Promise<void> {
  return runGuardedWrite(storage, () => storage.setItem(REMINDER_PROMPT_KEY, 'denied'));
}

export async function hasPromptDenial(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(REMINDER_PROMPT_KEY)) !== null;
}
