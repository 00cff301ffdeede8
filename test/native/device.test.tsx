import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { backupFiles } from '@/services/backup-files';
import { notificationReminders } from '@/services/notification-reminders';
import { silenceWarnings } from '../support/app-store';
import { advanceTime, changeAppState, pressText, renderApp } from '../support/native-app';
import {
  createActiveSession,
  createHistory,
  listPaperProblems,
  openRepository,
} from '../support/sample-data';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const texts = new Map();
  class MemoryFile {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.size = texts.get(this.uri)?.length;
    }
    create() {
      this.write('');
    }
    write(text) {
      texts.set(this.uri, text);
    }
    async text() {
      return texts.get(this.uri);
    }
  }
  return { File: MemoryFile, Paths: { cache: 'file:///cache' } };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('reminders', () => {
  beforeEach(() => renderApp('/settings', {}, { reminders: notificationReminders }));

  test('the switch schedules notifications at the chosen time', async () => {
    await pressText('毎日通知する');
    const hours = Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) =>
      trigger.date.getHours(),
    );
    expect([...new Set(hours)]).toEqual([20]);
  });

  test('a failure to schedule turns the switch off', async () => {
    silenceWarnings();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('too many alarms'));
    await pressText('毎日通知する');
    expect(screen.getByText('通知を予約できませんでした')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('a permission withdrawn in the background turns the switch off', async () => {
    await pressText('毎日通知する');
    await changeAppState('background');
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await changeAppState('active');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('backup files', () => {
  const sessions = createHistory(40);

  /** Shares a backup of `sessions`, then picks that file in a new install. */
  async function pickSharedBackup() {
    await renderApp('/settings', { sessions }, { backupFiles });
    await pressText('バックアップを書き出す');
    screen.unmount();
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: shareAsync.mock.lastCall[0] }] });
    const { storage } = await renderApp('/settings', {}, { backupFiles });
    await pressText('バックアップを読み込む');
    return storage;
  }

  test('what the share sheet received is imported through the picker', async () => {
    const storage = await pickSharedBackup();
    await pressText('置き換える');
    expect((await openRepository(storage).loadData()).data.sessions).toEqual(sessions);
  });

  test('the dialog takes no tap while the import runs', async () => {
    const storage = await pickSharedBackup();
    storage.setItem = () => new Promise(() => {});
    await pressText('置き換える');
    await pressText('キャンセル');
    expect(screen.getByRole('button', { busy: true })).toHaveTextContent('置き換える');
  });

  test('a video is refused by its size, and on Android is not copied first', async () => {
    new File('video').write('x'.repeat(50_000_001));
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'video' }] });
    await renderApp('/settings', {}, { backupFiles });
    await pressText('バックアップを読み込む');
    expect(screen.getByText(/上限の50 MB/)).toBeOnTheScreen();
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
  });
});

describe('a paper', () => {
  beforeEach(() =>
    renderApp('/quiz', { activeSession: createActiveSession(listPaperProblems('law-paper-1'), 'paper') }),
  );

  test('stops its clock in the background', async () => {
    await advanceTime(3000);
    await changeAppState('background');
    await advanceTime(600_000);
    await changeAppState('active');
    await advanceTime(2000);
    expect(screen.getByText(/^64:5[56]$/)).toBeOnTheScreen();
  });

  test('keeps the screen awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

test("the system's views follow the app's theme", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('/privacy', { settings: { theme: 'dark' } });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a verdict is announced to the screen reader', async () => {
  await renderApp('/');
  await pressText('今日の学習を始める');
  await pressText('わからない');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('× 不正解');
});
