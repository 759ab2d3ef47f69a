import { uuid } from 'expo-modules-core';

import type { Services } from '../services/Services';
import { clipboard } from './clipboard';
import { createConnectivityCheck } from './connectivity';
import { files } from './files';
import { getDeviceLocale } from './locale';
import { createReminderScheduler } from './reminderScheduler';
import { shareText } from './shareText';
import { storage } from './storage';
import { openSubscriptionPage } from './subscriptionPage';

/** Call once, at startup: it configures NetInfo and the foreground notification handler. */
export function createDeviceServices(): Services {
  return {
    storage,
    billing: null,
    reminders: createReminderScheduler(),
    files,
    clipboard,
    clock: { getNow: () => new Date().toISOString() },
    locale: getDeviceLocale(),
    createId: () => uuid.v4(),
    isOnline: createConnectivityCheck(),
    shareText,
    openSubscriptionPage,
  };
}
