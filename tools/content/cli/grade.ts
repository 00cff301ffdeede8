import { uniq } from 'es-toolkit';
import * as v from 'valibot';
import { gradeAnswerSheet } from '../blind-problems';
import { throwIfAny } from '../content-error';
import { readSource, readSourceFile, selectSourceEntries } from '../sources';
import { runCommand } from './run-command';

const answerSheetSchema = v.record(
  v.string(),
  v.pipe(v.union([v.string(), v.number()]), v.transform(String)),
);

void runCommand(() => {
  const answers = readSource(process.argv[2], answerSheetSchema);
  const sourceIds = uniq(Object.keys(answers).map((name) => name.split(/[./]/)[0]));
  const { problemCount, disagreements } = gradeAnswerSheet(
    answers,
    selectSourceEntries(sourceIds).map(readSourceFile),
  );
  console.log(`${problemCount - disagreements.length} of ${problemCount} answers agree with the key.`);
  throwIfAny(disagreements);
});
