import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ReminderTarget } from '../rules/reminders/reminder';
import type { ReminderPermission, ReminderScheduler } from '../services/ReminderScheduler';

const CHANNEL_ID = 'reminders';

/** The payload repeats `triggerAt` because iOS lists a date trigger as a relative interval. */
type ReminderPayload = Pick<Reminder, 'triggerAt' | 'target'>;

/** Returns null for a request that `scheduleReminder` did not create. */
function parseReminder({
  identifier,
  content,
}: Notifications.NotificationRequest): Reminder | null {
  const { triggerAt, target }: Partial<ReminderPayload> = content.data ?? {};
  if (!triggerAt || !target) return null;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    triggerAt,
    target,
  };
}

function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  // Android 13 can hold the permission while notifications are disabled in the system settings.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  // Android 13 also reports `denied` before the first prompt, so only `canAskAgain` is reliable.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Idempotent. Android needs the channel before the permission prompt and before delivery. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<ReminderPermission> {
  return parsePermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<ReminderPermission> {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  await createAndroidChannel();
  return parsePermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function listScheduled(): Promise<readonly Reminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(parseReminder).filter((reminder) => reminder !== null);
}

async function scheduleReminder({ id, title, body, triggerAt, target }: Reminder): Promise<void> {
  const payload: ReminderPayload = { triggerAt, target };
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: payload },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (target: ReminderTarget) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The last response persists until cleared, and the next subscriber would receive it again.
    Notifications.clearLastNotificationResponse();
    const reminder = parseReminder(response.notification.request);
    if (reminder) listener(reminder.target);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, notifications that fire in the foreground are discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    listScheduled,
    scheduleReminder,
    cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    subscribeToTaps,
  };
}
