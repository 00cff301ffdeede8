import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { AppProviders } from '@/features/shell/app-providers';
import { createServices } from '../support/app-store';
import { MemoryStorage } from '../support/memory-storage';
import { createHistory, createStorageEntries, createUserData } from '../support/sample-data';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = jest.requireActual('react-native');
  return { FlashList: ({ ref: _ref, ...props }) => <FlatList {...props} /> };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));

const sessions = createHistory(200);
const [{ id: sessionId, attempts }] = sessions;

async function renderApp(initialUrl) {
  const entries = await createStorageEntries(createUserData({ sessions, productIds: ['shoatsu.complete'] }));
  const services = createServices({ storage: new MemoryStorage(entries) });
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test.each([
  ['/', '今日の学習を始める'],
  ['/practice', '科目から選ぶ'],
  ['/knowledge', '試験の要点'],
  ['/search', '問題と知識をまとめて検索'],
  ['/settings', '学習計画'],
  ['/subject/power', '解ける問題 300問'],
  ['/knowledge/th-switching-networks', 'つまずきやすい点'],
  ['/mock', 'これまでの成績'],
  [`/result?sessionId=${sessionId}`, '分野別の得点'],
  [`/review?sessionId=${sessionId}&questionId=${attempts[0].questionId}`, 'ほかの選択肢'],
  ['/diagram?figureId=th-switching-networks.divider', 'ピンチやダブルタップで拡大できます'],
  ['/store', 'コンプリートパック'],
  ['/about', '免責事項'],
  ['/missing', 'ページが見つかりません'],
])('%s renders', async (path, expectedText) => {
  await renderApp(path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the quiz reveals an explanation after the setup sheet', async () => {
  await renderApp('/subject/theory');
  await pressText('演習する');
  await pressText('開始');
  await pressText('わからない');
  expect(await screen.findByTestId('verdict')).toHaveTextContent('× 不正解');
});

test('system Back in a mock exam asks first', async () => {
  await renderApp('/mock');
  await pressText('開始');
  await act(async () => router.back());
  expect(await screen.findByText('模擬試験をやめますか')).toBeOnTheScreen();
});

test('system Back in a practice session shows its result', async () => {
  await renderApp('/');
  await pressText('今日の学習を始める');
  fireEvent.press(screen.getAllByTestId('choice')[0]);
  await act(async () => router.back());
  expect(await screen.findByTestId('score')).toBeOnTheScreen();
});

test("the exam date dialog saves the date of the platform's picker", async () => {
  await renderApp('/');
  await pressText('試験日を設定');
  if (Platform.OS === 'android') fireEvent.press(screen.getByHintText('試験日'));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText('試験日').props;
  act(() => pickerProps.onValueChange({}, addDays(Date.now(), 30)));
  await pressText('保存');
  expect(await screen.findByTestId('countdown')).toHaveTextContent('30日');
});
