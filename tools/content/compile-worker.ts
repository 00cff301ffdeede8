import { compileCached } from './compile-cached';
import { getErrorMessage } from './content-error';
import type { SourceEntry } from './sources';

// Compiles each entry that the parent sends into the cache, and replies with its error message, if any.
process.on('message', (entry: SourceEntry) => {
  try {
    compileCached(entry);
    process.send?.('');
  } catch (error) {
    process.send?.(getErrorMessage(error));
  }
});
