import { mapCollectingErrors } from '../content-error';
import { exportBank } from '../export-bank';
import { readSourceFile, selectSourceEntries } from '../sources';
import { verifySource } from '../verify-source';
import { runCommand } from './run-command';

void runCommand(() => {
  const sources = mapCollectingErrors(selectSourceEntries(process.argv.slice(2)), readSourceFile);
  mapCollectingErrors(sources, (source) => verifySource(source, []));
  console.log(JSON.stringify(exportBank(sources)));
});
