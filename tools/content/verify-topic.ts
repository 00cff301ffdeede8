import { mapCollectingErrors, throwIfAny, withLocation } from './content-error';
import { lintDepth } from './lint/depth';
import { lintQuestionWording } from './lint/question-wording';
import { lintReferences } from './lint/references';
import { proveExample, proveQuestion } from './proof/prove';
import { isCalculation } from './source-schema';
import type { Topic } from './sources';

const LINT_RULES = [lintReferences, lintQuestionWording, lintDepth];

type Task = () => void;

export function listVerificationTasks(topic: Topic): Task[] {
  return [
    () => throwIfAny(LINT_RULES.flatMap((lintTopic) => lintTopic(topic))),
    () => withLocation('example', () => proveExample(topic.example)),
    ...topic.questions
      .filter(isCalculation)
      .map((question) => () => withLocation(question.id, () => proveQuestion(question))),
  ];
}

/** Runs every task, then throws one error that lists each failure under the topic's file name. */
export function runTopicTasks(topic: Topic, tasks: Task[]): void {
  withLocation(topic.file, () => mapCollectingErrors(tasks, (runTask) => runTask()));
}
