import { Platform } from 'react-native';

import { createReminderScheduler } from '../../src/device/reminderScheduler';
import { buildReminder } from '../support/fakeReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const ANDROID_BEFORE_PROMPT = { ...DENIED, canAskAgain: true };

const reminder = buildReminder();
const tapResponse = {
  notification: {
    request: {
      identifier: reminder.id,
      content: { data: { triggerAt: reminder.triggerAt, target: reminder.target } },
    },
  },
};

beforeEach(() => jest.resetAllMocks());

test('shows notifications in the foreground', async () => {
  createReminderScheduler();
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('permission', () => {
  test.each([
    [GRANTED, 'granted'],
    [DENIED, 'denied'],
    [ANDROID_BEFORE_PROMPT, 'undetermined'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ ...GRANTED, status: 'denied' }, 'denied'],
  ])('maps %j to %s', async (response, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createReminderScheduler().getPermission()).toBe(expected);
  });

  test('returns the result of the prompt', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(ANDROID_BEFORE_PROMPT);
    notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await createReminderScheduler().requestPermission()).toBe('granted');
  });

  test('creates a channel before the prompt, only on Android', async () => {
    let channelCountAtPrompt;
    notifications.getPermissionsAsync.mockResolvedValue(ANDROID_BEFORE_PROMPT);
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = notifications.setNotificationChannelAsync.mock.calls.length;
      return GRANTED;
    });

    await createReminderScheduler().requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
  });

  test('does not prompt after a permanent denial', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(DENIED);

    expect(await createReminderScheduler().requestPermission()).toBe('denied');
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test('uses a date trigger', async () => {
    await createReminderScheduler().scheduleReminder(reminder);
    const [request] = notifications.scheduleNotificationAsync.mock.lastCall;

    expect(request.trigger).toEqual({
      type: 'date',
      date: new Date(reminder.triggerAt),
      channelId: 'reminders',
    });
  });

  test('lists a scheduled reminder without reading its trigger', async () => {
    const scheduler = createReminderScheduler();
    await scheduler.scheduleReminder(reminder);
    const [request] = notifications.scheduleNotificationAsync.mock.lastCall;
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...request, trigger: { type: 'timeInterval', seconds: 60 } },
    ]);

    expect(await scheduler.listScheduled()).toEqual([reminder]);
  });

  test('omits a notification that is not a reminder', async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'other', content: { data: null } },
    ]);

    expect(await createReminderScheduler().listScheduled()).toEqual([]);
  });

  test('cancels by reminder id', async () => {
    await createReminderScheduler().cancelReminder(reminder.id);

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
  });
});

describe('taps', () => {
  test('reports a tap while the app is running', () => {
    const listener = jest.fn();
    createReminderScheduler().subscribeToTaps(listener);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(tapResponse);

    expect(listener.mock.calls).toEqual([[reminder.target]]);
  });

  test('reports the tap that launched the app once across subscriptions', () => {
    const listener = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValue(tapResponse);
    notifications.clearLastNotificationResponse.mockImplementation(() =>
      notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const scheduler = createReminderScheduler();

    scheduler.subscribeToTaps(listener);
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[reminder.target]]);
  });

  test('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createReminderScheduler().subscribeToTaps(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
