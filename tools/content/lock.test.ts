import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openFixture } from '../../test/support/content-fixtures';
import {
  computeFingerprints,
  formatLock,
  lintLockedProblems,
  lintUnlockedProblems,
  parseLock,
  RETIRED,
} from './lock';
import { passageSchema, topicSchema } from './source-schema';

const fixtures = [
  openFixture('test/fixtures/topic.yaml', 'th-switching-networks', topicSchema),
  openFixture('test/fixtures/passage.yaml', 'th-switching-networks-passage-1', passageSchema),
];
const QUESTION_ID = 'th-switching-networks.voltage-after-opening';

function fingerprintEdited(...edit) {
  return computeFingerprints(fixtures.map(({ parseEdited }) => parseEdited(...edit)));
}

const lock = fingerprintEdited();
const renamed = fingerprintEdited('id: voltage-after-opening', 'id: renamed');

for (const [change, original, replacement] of [
  ["a question's choice", '63.2 V', '63.3 V'],
  ["a question's key position", 'position: 4', 'position: 5'],
  ["a term's distractor", '数値解', '近似解'],
  ["a passage's choice", '$R_3>R_2$', '$R_3>2R_2$'],
]) {
  test(`a change to ${change} fails the lock`, () => {
    assert.match(
      lintLockedProblems(lock, fingerprintEdited(original, replacement)).join(),
      /its choices or key changed/,
    );
  });
}

test('a reworded reason passes the lock', () => {
  assert.deepEqual(lintLockedProblems(lock, fingerprintEdited('見落としている', '忘れている')), []);
});

test('a problem that vanishes fails the lock', () => {
  assert.match(lintLockedProblems(lock, renamed).join(), /voltage-after-opening: vanished/);
});

test('a retired problem may vanish', () => {
  assert.deepEqual(lintLockedProblems(new Map(lock).set(QUESTION_ID, RETIRED), renamed), []);
});

test('a retired id cannot come back', () => {
  assert.match(
    lintLockedProblems(new Map(lock).set(QUESTION_ID, RETIRED), lock).join(),
    /cannot be used again/,
  );
});

test('a new problem must be locked', () => {
  assert.match(lintUnlockedProblems(lock, renamed).join(), /renamed: not in content\/lock.tsv/);
});

test('a lock with a row removed does not parse', () => {
  assert.throws(() => parseLock(formatLock(lock).replace(/^1\t.*\n/m, '')), /must have number 1/);
});
