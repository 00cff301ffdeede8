import { readFileSync } from 'node:fs';
import { createHistory, createUserData } from '../../test/support/sample-data';
import { createBackup, readBackup } from './backup';

const frozenText = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const frozenBackup = JSON.parse(frozenText);

function readText(text) {
  return readBackup({ sizeBytes: Buffer.byteLength(text), readText: async () => text });
}

function editBackup(changes) {
  return JSON.stringify({ ...frozenBackup, ...changes });
}

test.each([
  ['unchanged', frozenText],
  ['with a BOM', `\uFEFF${frozenText}`],
  ['with tabs and CRLF', JSON.stringify(frozenBackup, null, '\t').replaceAll('\n', '\r\n')],
])('the version 1 fixture reads whole %s', async (_title, text) => {
  expect(await readText(text)).toEqual({ backup: frozenBackup });
});

test.each([
  ['an empty file', '', 'notJson'],
  ['a truncated file', frozenText.slice(0, 200), 'notJson'],
  ['other JSON', '{"name":"x"}', 'foreign'],
  ['null', 'null', 'foreign'],
  ['a later version', editBackup({ version: 2 }), 'newer'],
  ['missing progress', editBackup({ progress: undefined }), 'damaged'],
  ['a goal out of range', editBackup({ settings: { ...frozenBackup.settings, dailyGoal: 0 } }), 'damaged'],
])('%s is rejected', async (_title, text, rejection) => {
  expect(await readText(text)).toEqual({ rejection });
});

test('a file over 50 MB is rejected without being read', async () => {
  const file = { sizeBytes: 50_000_001, readText: jest.fn() };
  expect(await readBackup(file)).toEqual({ rejection: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('entitlements added to a file are dropped', async () => {
  const { entitlements } = createUserData({ productIds: ['shoatsu.complete'] });
  expect(
    await readText(editBackup({ entitlements, progress: { ...frozenBackup.progress, entitlements } })),
  ).toEqual({ backup: frozenBackup });
});

test('100,000 attempts survive export and import unchanged', async () => {
  const sessions = createHistory(100_000);
  const { backup } = await readText(JSON.stringify(createBackup(createUserData({ sessions }), Date.now())));
  expect(backup.progress.sessions).toEqual(sessions);
});
