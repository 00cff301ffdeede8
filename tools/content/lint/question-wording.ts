import { listChoices } from '../choices';
import { isCalculation, type QuestionSource } from '../source-schema';
import type { Topic } from '../sources';
import { findRepeats, listFailures } from './messages';

function lintQuestion(question: QuestionSource): string[] {
  const { stem, form } = question;
  const choices = listChoices(question);
  return listFailures(question.id, [
    [findRepeats(choices.map(({ text }) => text)).length > 0, 'two choices are identical'],
    [findRepeats(choices.map(({ why }) => why)).length > 0, 'two reasons are identical'],
    [
      choices.some(({ why }) => /選択肢\s*[(（]?[1-5１-５](?!つ)/.test(why)),
      'a reason names a choice number',
    ],
    [/図のよう|図に示す|下図/.test(stem) && !question.figure, 'the stem refers to a missing figure'],
    [/誤っている(もの|の)は/.test(stem.replace(/\*\*.*?\*\*/g, '')), '誤っている must be bold'],
    [form === 'blanks' && !stem.includes('(ア)'), 'a blanks stem needs (ア) in ASCII parentheses'],
    [
      !isCalculation(question) && choices.some(({ value }) => value),
      `"value" is not evaluated in a ${form} question`,
    ],
  ]);
}

export function lintQuestionWording(topic: Topic): string[] {
  return topic.questions.flatMap(lintQuestion);
}
