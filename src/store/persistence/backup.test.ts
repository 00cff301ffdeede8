import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import frozenStorage from '../../../test/fixtures/storage-v2.json';
import { silenceWarnings } from '../../../test/support/app-store';
import { createMixedHistory, createUserData } from '../../../test/support/sample-data';
import { listVersion1Fields } from '../../../test/support/version-1';
import { createBackupText, readBackup } from './backup';

silenceWarnings();

function readText(text) {
  return readBackup({ sizeBytes: Buffer.byteLength(text), readText: async () => text });
}

describe.each([1, 2])('backup version %d', (version) => {
  const frozenText = readFileSync(`test/fixtures/backup-v${version}.json`, 'utf8');
  const file = JSON.parse(frozenText);
  const { exportedAt, settings, progress } = file;
  const sessions = version === 1 ? listVersion1Fields(progress.sessions) : frozenStorage.expected.sessions;
  const expected = {
    backup: {
      exportedAt,
      settings,
      progress: { ...progress, sessions },
      skippedSettings: [],
      hasImplausibleInstant: false,
    },
  };
  const editFile = (changes) => JSON.stringify({ ...file, ...changes });

  test.each([
    ['unchanged', frozenText],
    ['with a BOM', `\uFEFF${frozenText}`],
    ['with tabs and CRLF', JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')],
    [
      'with its sessions repeated',
      editFile({ progress: { ...progress, sessions: [...progress.sessions, ...progress.sessions] } }),
    ],
  ])('reads whole %s', async (_title, text) => {
    expect(await readText(text)).toMatchObject(expected);
  });

  test.each([
    ['truncated', frozenText.slice(0, 200), 'notJson'],
    ['relabelled as a later version', editFile({ version: 3 }), 'newer'],
    ['without progress', editFile({ progress: undefined }), 'corrupt'],
  ])('is rejected when %s', async (_title, text, rejection) => {
    expect(await readText(text)).toEqual({ rejection });
  });

  test.each([
    ['textSize', 'huge'],
    ['dailyGoal', 0],
  ])('with an invalid %s imports the rest and names that setting', async (name, value) => {
    const { backup } = await readText(editFile({ settings: { ...settings, [name]: value } }));
    expect(backup).toMatchObject({ progress: { sessions }, skippedSettings: [name] });
    expect(backup.settings).toEqual({ ...settings, [name]: undefined });
  });

  test('with an instant in seconds keeps it and reports it', async () => {
    const knowledgeStates = { 'th-ohms-law': { mastery: 'learning', updatedAt: 1_799_352_180 } };
    const { backup } = await readText(editFile({ progress: { ...progress, knowledgeStates } }));
    expect(backup).toMatchObject({ progress: { knowledgeStates }, hasImplausibleInstant: true });
  });

  test('ignores purchases that were added to the file', async () => {
    const { purchases } = createUserData({ productIds: ['shoatsu.complete'] });
    const text = editFile({
      purchases,
      progress: { ...progress, purchases },
      settings: { ...settings, purchases },
    });
    expect(await readText(text)).toEqual(await readText(frozenText));
  });
});

test.each([
  ['', 'notJson'],
  ['{"name":"x"}', 'foreign'],
  ['null', 'foreign'],
])('the file %p is rejected as %s', async (text, rejection) => {
  expect(await readText(text)).toEqual({ rejection });
});

test('a file over 50 MB is rejected without being read', async () => {
  const file = { sizeBytes: 50_000_001, readText: jest.fn() };
  expect(await readBackup(file)).toEqual({ rejection: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('300,000 attempts survive export and import unchanged', async () => {
  const sessions = createMixedHistory(300_000);
  const { backup } = await readText(createBackupText(createUserData({ sessions }), Date.now()));
  expect(isDeepStrictEqual(backup.progress.sessions, sessions)).toBe(true);
});
