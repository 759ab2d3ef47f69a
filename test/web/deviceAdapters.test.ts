/** @jest-environment jsdom */
import { setStringAsync } from 'expo-clipboard';
import { TextDecoder } from 'node:util';

import { files } from '../../src/device/files.web';
import { createReminderScheduler } from '../../src/device/reminderScheduler.web';
import { shareText } from '../../src/device/shareText.web';
import { runExclusive } from '../../src/device/storageLock.web';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => jest.clearAllMocks());

test('runs an exclusive task under a Web Lock', async () => {
  const request = jest.fn((_lockName, task) => task());
  Object.assign(navigator, { locks: { request } });

  expect(await runExclusive(async () => 'result')).toBe('result');
  expect(request).toHaveBeenCalledWith('handsel-storage', expect.any(Function));
});

test('reports reminders as unavailable', async () => {
  const scheduler = createReminderScheduler();

  expect(await scheduler.getPermission()).toBe('unavailable');
  expect(await scheduler.requestPermission()).toBe('unavailable');
});

describe('shareText', () => {
  test('uses the Web Share API', async () => {
    Object.assign(navigator, { share: jest.fn() });

    expect(await shareText('link')).toBe('shared');
    expect(navigator.share).toHaveBeenCalledWith({ text: 'link' });
  });

  test('does not copy when the share sheet is dismissed', async () => {
    Object.assign(navigator, { share: () => Promise.reject(new DOMException('', 'AbortError')) });

    expect(await shareText('link')).toBe('cancelled');
    expect(setStringAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['missing', undefined],
    ['blocked', () => Promise.reject(new DOMException('', 'NotAllowedError'))],
  ])('copies when the API is %s', async (_description, share) => {
    Object.assign(navigator, { share });

    expect(await shareText('link')).toBe('copied');
    expect(setStringAsync).toHaveBeenCalledWith('link');
  });
});

describe('files', () => {
  function closePicker(eventType: 'change' | 'cancel', selection: object[] = []) {
    const input = document.querySelector('input');
    Object.defineProperty(input, 'files', { value: selection });
    input?.dispatchEvent(new Event(eventType));
  }

  test('saves through a download link', async () => {
    jest.useFakeTimers();
    URL.createObjectURL = () => 'blob:export';
    const clickSpy = jest.spyOn(HTMLAnchorElement.prototype, 'click').mockImplementation();

    await files.saveFile('export.json', '{}');

    const [link] = clickSpy.mock.contexts;
    expect([link.href, link.download]).toEqual(['blob:export', 'export.json']);
  });

  test('returns the selected file', async () => {
    // jsdom has no TextDecoder.
    Object.assign(globalThis, { TextDecoder });
    const selection = files.pickFile();
    closePicker('change', [{ size: 2, arrayBuffer: async () => Buffer.from('{}') }]);
    const file = await selection;

    expect(file?.byteCount).toBe(2);
    expect(await file?.readText()).toBe('{}');
  });

  test('resolves to null when the picker is cancelled', async () => {
    const selection = files.pickFile();
    closePicker('cancel');

    expect(await selection).toBeNull();
  });
});
