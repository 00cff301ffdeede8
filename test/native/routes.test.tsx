import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addDays } from 'date-fns/addDays';
import { Modal, Platform } from 'react-native';
import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { COMMON_TEXT } from '@/constants/strings/common';
import { catalog, findProblem } from '@/content/catalog';
import { pressElement, pressText, renderApp } from '../support/native-app';
import { createActiveSession, createHistory } from '../support/sample-data';

const sessions = createHistory(200);
const [{ id: sessionId, attempts }] = sessions;

test.each([
  ['/', '今日の学習を始める'],
  ['/practice', '科目から選ぶ'],
  ['/knowledge', '試験の要点'],
  ['/search', '問題と知識をまとめて検索'],
  ['/settings', '学習計画'],
  ['/subject/power', '全300問を利用できます'],
  ['/topic/pw-turbine-types', '用語ドリル'],
  ['/questions/law', '法規 問題一覧'],
  ['/mistakes', '2回以上間違えた問題も'],
  ['/progress', '学習カレンダー'],
  ['/formulas', '公式集'],
  ['/mnemonics', '語呂合わせ'],
  ['/guide', '合格の目安'],
  ['/mock?format=paper', '実力確認用の回'],
  ['/privacy', '収集する情報'],
  ['/knowledge/th-switching-networks', '概要'],
  ['/mock', 'これまでの成績'],
  [`/result?sessionId=${sessionId}`, '分野別の得点'],
  [`/review?sessionId=${sessionId}&problemId=${attempts[0].problemId}`, '解説'],
  ['/diagram?figureId=th-switching-networks.divider', 'ピンチやダブルタップで拡大できます'],
  ['/store', 'コンプリートパック'],
  ['/about', '免責事項'],
  ['/missing', 'ページが見つかりません'],
])('%s renders', async (path, expectedText) => {
  await renderApp(path, { sessions });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the quiz reveals an explanation after the setup sheet', async () => {
  await renderApp('/subject/theory');
  await pressText('演習する');
  await pressText('開始');
  await pressText('わからない');
  expect(await screen.findByTestId('verdict')).toHaveTextContent('× 不正解');
});

test('a question with formulas fits the width of a phone', async () => {
  const activeSession = createActiveSession([findProblem('th-rc-transient.current-with-precharge')]);
  await renderApp('/quiz', { activeSession });
  expect(await screen.findAllByRole('math')).not.toHaveLength(0);
  expect(screen.queryByText(COMMON_TEXT.scrollHint)).toBeNull();
});

test('the setup sheet is dismissed before the dialog that replaces a partly done session', async () => {
  const activeSession = createActiveSession(catalog.questions.slice(0, 20), 'mock');
  activeSession.drafts[catalog.questions[0].id] = { responses: [0], flagged: false, elapsedMs: 0 };
  await renderApp('/subject/theory', { activeSession });
  await pressText('演習する');
  await pressText('開始');
  if (Platform.OS === 'ios') {
    expect(screen.queryByText('途中の学習を終了しますか')).toBeNull();
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }
  expect(await screen.findByText('途中の学習を終了しますか')).toBeOnTheScreen();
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
  await pressElement(screen.getAllByTestId('choice')[0]);
  await act(async () => router.back());
  await pressText('終了する');
  expect(await screen.findByTestId('score')).toBeOnTheScreen();
});

test("the exam date dialog saves the date of the platform's picker", async () => {
  await renderApp('/');
  await pressText('試験日を設定');
  if (Platform.OS === 'android') await pressElement(screen.getByHintText('試験日'));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText('試験日').props;
  act(() => pickerProps.onValueChange({}, addDays(Date.now(), 30)));
  await pressText('保存');
  expect(await screen.findByTestId('countdown')).toHaveTextContent('30日');
});

test('a screen reader reaches each blank of a passage, and hears what fills it', async () => {
  await renderApp('/quiz', { activeSession: createActiveSession(catalog.passages.slice(0, 1)) });
  await pressElement(screen.getAllByTestId('choice')[0]);
  const labels = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
  expect(labels.map((label) => label.includes('未解答'))).toEqual([false, true, true, true, true]);
});
