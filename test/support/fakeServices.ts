import { createMemoryStorage } from '../../dev/memoryStorage';
import type { Timestamp } from '../../src/rules/records';
import type { FileService } from '../../src/services/FileService';
import type { ClipboardService, Services } from '../../src/services/Services';
import { NOW } from './builders';
import { createFakeReminderScheduler } from './fakeReminderScheduler';

export function createFakeClock() {
  let now: Timestamp = NOW;
  return {
    getNow: () => now,
    setNow(timestamp: Timestamp) {
      now = timestamp;
    },
  };
}

function createMemoryClipboard(): ClipboardService {
  let content = '';
  return {
    readText: async () => content,
    writeText: async (text) => {
      content = text;
    },
  };
}

/** `billing` defaults to null, so a background refresh never replaces a seeded entitlement. */
export function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  let idCount = 0;
  const services = {
    storage: createMemoryStorage(),
    billing: null,
    reminders: createFakeReminderScheduler(),
    files: {
      saveFile: jest.fn().mockResolvedValue('saved'),
      pickFile: jest.fn().mockResolvedValue(null),
    } satisfies FileService,
    clipboard: createMemoryClipboard(),
    clock: createFakeClock(),
    locale: 'en-US',
    createId: () => `id-${++idCount}`,
    isOnline: jest.fn().mockResolvedValue(true),
    shareText: jest.fn().mockResolvedValue('shared'),
    openSubscriptionPage: jest.fn().mockResolvedValue(undefined),
  } satisfies Services;

  return { ...services, ...overrides } as Omit<typeof services, keyof Overrides> & Overrides;
}
