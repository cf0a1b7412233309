import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { createServices } from './createServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const { browser, clipboard, files, haptics, scheduler, sharing } = createServices();

afterEach(() => jest.restoreAllMocks());

test('browser.openUrl opens an https address', async () => {
  await browser.openUrl('https://shop.example/');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example/');
});

test.each(['http://shop.example/', 'javascript:void(0)', 'file:///data'])('browser.openUrl rejects %s', async (url) => {
  await expect(browser.openUrl(url)).rejects.toThrow('https');
});

test('clipboard.copyText rejects when the text was not copied', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(clipboard.copyText('text')).rejects.toThrow('returned false');
});

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'dismissed'],
])('sharing.shareText maps %s to %s', async (action, expectedResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await sharing.shareText('text')).toBe(expectedResult);
});

test('haptics.signalSelection resolves on a device without a haptic engine', async () => {
  selectionAsync.mockRejectedValue(new Error('Unavailable'));

  await expect(haptics.signalSelection()).resolves.toBeUndefined();
});

test('files.shareFile replaces an earlier file of the same name', async () => {
  await files.shareFile({ fileName: 'build.txt', content: 'a longer first text', mimeType: 'text/plain' });
  await files.shareFile({ fileName: 'build.txt', content: '構成', mimeType: 'text/plain' });

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('構成');
});

test('files.pickFile resolves to null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await files.pickFile()).toBeNull();
});

test('scheduler.mapInTimeSlices lets a timer run once a time slice has elapsed', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  const timerCallCounts = await scheduler.mapInTimeSlices([5, 5, 5], (durationMs) => {
    nowMs += durationMs;
    return onTimer.mock.calls.length;
  });

  expect(timerCallCounts).toEqual([0, 0, 1]);
});
