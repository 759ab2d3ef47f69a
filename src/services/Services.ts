import type { Id, Timestamp } from '../rules/records';
import type { BillingService } from './BillingService';
import type { FileService } from './FileService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { ReminderScheduler } from './ReminderScheduler';

export interface Clock {
  getNow(): Timestamp;
}

export interface ClipboardService {
  readText(): Promise<string>;
  /** Rejects when the text was not copied. */
  writeText(text: string): Promise<void>;
}

/** `copied` means that the platform has no share sheet and the text is on the clipboard. */
export type ShareResult = 'shared' | 'copied' | 'cancelled';

/** Every side effect of the app. An entry point injects the implementations into `App`. */
export interface Services {
  storage: KeyValueStorage;
  /** Null when the build has no store adapter. */
  billing: BillingService | null;
  reminders: ReminderScheduler;
  files: FileService;
  clipboard: ClipboardService;
  clock: Clock;
  /** The BCP 47 tag of the device. */
  locale: string;
  createId: () => Id;
  isOnline: () => Promise<boolean>;
  shareText: (text: string) => Promise<ShareResult>;
  openSubscriptionPage: () => Promise<void>;
}
