import * as fc from 'fast-check';
import { createQuestion } from '../../test/support/problems';
import { getOwnership, getUnlockedScopes, isUsable, PRODUCTS } from './products';
import { SUBJECT_IDS } from './subjects';

const productIds = PRODUCTS.map(({ id }) => id);
const allQuestionsPack = PRODUCTS.find(({ kind }) => kind === 'q_all');

test('there are 11 distinct product ids that both stores accept', () => {
  expect(new Set(productIds.filter((id) => /^[a-z][a-z0-9_.]{0,38}$/.test(id))).size).toBe(11);
});

test('a paid question is usable exactly when an owned product covers it', () => {
  const property = fc.property(
    fc.subarray(productIds),
    fc.constantFrom(...SUBJECT_IDS),
    (ownedIds, subjectId) => {
      const coveringIds = ['shoatsu.complete', 'shoatsu.questions.all', `shoatsu.questions.${subjectId}`];
      expect(isUsable(createQuestion('a', { subjectId }), getUnlockedScopes(ownedIds))).toBe(
        coveringIds.some((id) => ownedIds.includes(id)),
      );
    },
  );
  fc.assert(property, { seed: 3 });
});

test.each([
  [['shoatsu.knowledge.all'], 'none'],
  [['shoatsu.questions.law'], 'partial'],
  [SUBJECT_IDS.map((id) => `shoatsu.questions.${id}`), 'owned'],
])('owning %p makes the all-questions pack %p', (ownedIds, expected) => {
  expect(getOwnership(allQuestionsPack, getUnlockedScopes(ownedIds))).toBe(expected);
});
