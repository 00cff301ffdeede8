import { chooseForBlank } from './passage-responses';

test.each([
  ['a choice fills the blank and moves to the next empty one', [null, 4, null], 0, 7, [7, 4, null], 2],
  ['the last blank moves back to an earlier empty one', [null, 4, null], 2, 7, [null, 4, 7], 0],
  ['a choice in use leaves its other blank', [1, 4, null], 2, 4, [1, null, 4], 1],
  ['choosing the same choice again empties the blank', [1, 4, 7], 1, 4, [1, null, 7], 1],
  ['a full passage stays on the changed blank', [1, 4, 7], 1, 5, [1, 5, 7], 1],
])('%s', (_title, previous, blankIndex, choiceIndex, responses, nextBlankIndex) => {
  expect(chooseForBlank(previous, blankIndex, choiceIndex)).toEqual({ responses, nextBlankIndex });
});
