import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalog } from '@/content/catalog';
import { sourceEntries } from '../sources';
import { lintCatalog } from './catalog';
import { lintUnlistedFiles } from './unlisted-files';

const { knowledge, papers } = catalog;

for (const [fault, changes, expectedMessage] of [
  ['a repeated topic id', { knowledge: [...knowledge, knowledge[0]] }, /repeated topic id/],
  [
    'a basic that no key point uses',
    { knowledge: [{ ...knowledge[0], relatedKnowledgeIds: [] }] },
    /no key point lists this basic/,
  ],
  ['too few free questions', { questions: [] }, /trial matches 0 of questions, expected 20/],
  ['a passage in two papers', { papers: [...papers, papers[0]] }, /listed in two papers/],
  ['an incomplete paper', { papers: [{ ...papers[0], passageIds: [] }] }, /has 0 passages, expected 8/],
  [
    'a free passage in a sealed paper',
    { papers: papers.map((paper) => ({ ...paper, sealed: true })) },
    /not sealed/,
  ],
]) {
  test(`the build refuses a bank with ${fault}`, () => {
    assert.match(lintCatalog({ ...catalog, ...changes }).join(), expectedMessage);
  });
}

test('the build refuses a source file that no index lists', () => {
  assert.deepEqual(lintUnlistedFiles(sourceEntries.slice(0, -1)), [
    `${sourceEntries.at(-1).file}: not listed in content/law.yaml`,
  ]);
});
