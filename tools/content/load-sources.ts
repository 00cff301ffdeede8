import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { compileCached, findCompiled } from './compile-cached';
import type { CompiledSource } from './compile-source';
import { mapCollectingErrors, throwIfAny } from './content-error';
import { selectSourceEntries, type SourceEntry } from './sources';

/** Starting a worker takes about as long as compiling this many files. */
const MIN_FILES_PER_WORKER = 20;
const PROGRESS_INTERVAL = 100;

/** Fills the cache for `entries` from `workerCount` processes, reporting progress on stderr. */
async function compileInWorkers(entries: SourceEntry[], workerCount: number): Promise<void> {
  const queue = [...entries];
  const messages: string[] = [];
  const runWorker = async () => {
    const worker = fork(require.resolve('./compile-worker'));
    const exit = once(worker, 'exit').then(([code]) => [`a compiler process exited with code ${code}`]);
    for (let entry = queue.shift(); entry && worker.connected; entry = queue.shift()) {
      worker.send(entry);
      const [message] = await Promise.race([once(worker, 'message'), exit]);
      if (messages.push(message) % PROGRESS_INTERVAL === 0)
        console.error(`Compiled ${messages.length} of ${entries.length} files.`);
    }
    worker.kill();
  };
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  throwIfAny(messages.filter(Boolean));
}

/** Compiles the selected source files, reusing each cached result whose inputs are unchanged. */
export async function loadSources(selectors: string[]): Promise<CompiledSource[]> {
  const entries = selectSourceEntries(selectors);
  const cached = mapCollectingErrors(entries, findCompiled);
  const staleEntries = entries.filter((_, index) => !cached[index]);
  const workerCount = Math.min(
    availableParallelism(),
    Math.floor(staleEntries.length / MIN_FILES_PER_WORKER),
  );
  if (workerCount > 1) await compileInWorkers(staleEntries, workerCount);
  return mapCollectingErrors(entries, (entry, index) => cached[index] ?? compileCached(entry));
}
