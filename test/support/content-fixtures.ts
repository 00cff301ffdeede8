import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { compileSource } from '../../tools/content/compile-source';
import { parseSource, sourceEntries } from '../../tools/content/sources';

/** Reads `file` in place of the bank's source `sourceId`. */
export function openFixture(file, sourceId, schema) {
  const entry = { ...sourceEntries.find(({ id }) => id === sourceId), file };
  const parseEdited = (original = '', replacement = '') => ({
    ...entry,
    ...parseSource(
      readFileSync(file, 'utf8').replace(original, () => replacement),
      schema,
    ),
  });
  return { file, parseEdited, compileEdited: (...edit) => compileSource(parseEdited(...edit)) };
}

/** Defines one test for each `[fault, original, replacement, expectedMessage]`. */
export function testRefusals(fixture, faults) {
  for (const [fault, original, replacement, expectedMessage] of faults) {
    test(`the build refuses ${fault}, naming the file and the cause`, () => {
      assert.throws(
        () => fixture.compileEdited(original, replacement),
        ({ message }) => message.startsWith(fixture.file) && expectedMessage.test(message),
      );
    });
  }
}
