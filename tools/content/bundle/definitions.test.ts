import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sharesMeaning } from './definitions';

const topic = { id: 'topic', fieldId: 'field', subjectId: 'power' };
const others = [
  topic,
  { ...topic, id: 'other' },
  { id: 'other', fieldId: 'other', subjectId: 'power' },
  { id: 'other', fieldId: 'other', subjectId: 'law' },
];

for (const [name, scope, expected] of [
  ['600v', 'its topic', [true, false, false, false]],
  ['pm', 'its field', [true, true, false, false]],
  ['出力密度', 'its subject', [true, true, true, false]],
  ['フェランチ効果', 'any subject', [true, true, true, true]],
]) {
  test(`the choice ${name} is defined by a term of ${scope}`, () => {
    assert.deepEqual(
      others.map((other) => sharesMeaning(name, topic, other)),
      expected,
    );
  });
}
