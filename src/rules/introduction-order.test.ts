import { createQuestion, listIds } from '../../test/support/problems';
import { orderForIntroduction } from './introduction-order';

function orderTopics(...topics) {
  const knowledge = topics.map((topic) => ({
    kind: 'keypoint',
    relatedKnowledgeIds: [],
    fieldId: 'theory.dc',
    ...topic,
  }));
  return listIds(
    orderForIntroduction(
      knowledge.map(({ id, fieldId }) => createQuestion(id, { fieldId })),
      knowledge,
    ),
  );
}

test('a frequent topic comes first', () => {
  expect(orderTopics({ id: 'rare' }, { id: 'frequent', frequent: true })).toEqual(['frequent', 'rare']);
});

test('a basic comes before its key point, even a frequent one', () => {
  expect(
    orderTopics(
      { id: 'basic', kind: 'basic' },
      { id: 'keypoint', frequent: true, relatedKnowledgeIds: ['basic'] },
    ),
  ).toEqual(['basic', 'keypoint']);
});

test('fields take turns', () => {
  expect(orderTopics({ id: 'dc1' }, { id: 'dc2' }, { id: 'ac1', fieldId: 'theory.ac' })).toEqual([
    'dc1',
    'ac1',
    'dc2',
  ]);
});
