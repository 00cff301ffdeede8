import { mapCollectingErrors, throwIfAny, withLocation } from './content-error';
import { lintLengths } from './lint/lengths';
import { lintPassageWording } from './lint/passage-wording';
import { lintQuestionWording } from './lint/question-wording';
import { lintPassageReferences, lintTopicReferences } from './lint/references';
import { lintTermWording } from './lint/term-wording';
import { proveExample, proveQuestion } from './proof/prove';
import { provePassage } from './proof/prove-passage';
import { isCalculation } from './source-schema';
import type { SourceFile } from './sources';

const TOPIC_LINT_RULES = [lintTopicReferences, lintQuestionWording, lintTermWording, lintLengths];
const PASSAGE_LINT_RULES = [lintPassageReferences, lintPassageWording, lintLengths];

type Task = () => void;

function listVerificationTasks(source: SourceFile): Task[] {
  if (source.kind === 'passage')
    return [() => throwIfAny(PASSAGE_LINT_RULES.flatMap((lint) => lint(source))), () => provePassage(source)];
  return [
    () => throwIfAny(TOPIC_LINT_RULES.flatMap((lint) => lint(source))),
    () => withLocation('example', () => proveExample(source.example)),
    ...source.questions
      .filter(isCalculation)
      .map((question) => () => withLocation(question.id, () => proveQuestion(question))),
  ];
}

/** Lints and proves `source` and runs `otherTasks`, then throws one error that lists each failure under the file name. */
export function verifySource(source: SourceFile, otherTasks: Task[]): void {
  const tasks = [...listVerificationTasks(source), ...otherTasks];
  withLocation(source.file, () => mapCollectingErrors(tasks, (runTask) => runTask()));
}
