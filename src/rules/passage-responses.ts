import type { Responses } from './user-data';

/**
 * Puts `choiceIndex` into the blank at `blankIndex`, taking it out of any other blank, and moves on to the next empty
 * blank. Choosing what the blank already holds empties it.
 */
export function chooseForBlank(previous: Responses, blankIndex: number, choiceIndex: number) {
  const isClearing = previous[blankIndex] === choiceIndex;
  const responses = previous.map((response) => (response === choiceIndex ? null : response));
  if (isClearing) return { responses, nextBlankIndex: blankIndex };
  responses[blankIndex] = choiceIndex;
  const emptyIndex = [responses.indexOf(null, blankIndex), responses.indexOf(null)].find(
    (index) => index >= 0,
  );
  return { responses, nextBlankIndex: emptyIndex ?? blankIndex };
}
