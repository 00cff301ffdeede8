import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const CACHE_DIRECTORY = '.cache/content';

/** Reads every file at or under `paths`, in a stable order. */
export function readTree(...paths: string[]): string[] {
  return paths.flatMap((entry) =>
    statSync(entry).isDirectory()
      ? readTree(
          ...readdirSync(entry)
            .sort()
            .map((name) => path.join(entry, name)),
        )
      : [readFileSync(entry, 'utf8')],
  );
}

export function hashValues(...values: unknown[]): string {
  return createHash('sha1').update(JSON.stringify(values)).digest('hex');
}

/** Hashes the loaded module `file`, every project file that it imports, and the versions of the packages. */
export function hashModule(file: string): string {
  const files = new Set([file]);
  // Iterating a set also visits the members added on the way.
  for (const parent of files) {
    for (const { filename } of require.cache[parent]?.children ?? [])
      if (!filename.includes('node_modules')) files.add(filename);
  }
  return hashValues(readTree('package-lock.json', ...[...files].sort()));
}

/** Writes through a rename, so that commands running side by side never read half a file. */
export function writeFileAtomically(file: string, data: string | Buffer): void {
  mkdirSync(path.dirname(file), { recursive: true });
  const temporaryFile = `${file}.${process.pid}.tmp`;
  writeFileSync(temporaryFile, data);
  renameSync(temporaryFile, file);
}

/** Returns the value cached under `name` if it was computed for `hash`. */
export function readCache<Value>(name: string, hash: string): Value | undefined {
  const file = `${CACHE_DIRECTORY}/${name}.json`;
  const cached = existsSync(file)
    ? (JSON.parse(readFileSync(file, 'utf8')) as { hash: string; value: Value })
    : null;
  return cached?.hash === hash ? cached.value : undefined;
}

export function writeCache<Value>(name: string, hash: string, value: Value): Value {
  writeFileAtomically(`${CACHE_DIRECTORY}/${name}.json`, JSON.stringify({ hash, value }));
  return value;
}
