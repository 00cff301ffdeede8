import assert from 'node:assert/strict';
import { mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { hashModule } from './cache';

test("a module's hash changes with a file that it imports indirectly", (context) => {
  const directory = realpathSync(mkdtempSync(`${tmpdir()}/shoatsu-`));
  context.after(() => rmSync(directory, { recursive: true }));
  writeFileSync(`${directory}/entry.js`, "require('./direct');");
  writeFileSync(`${directory}/direct.js`, "require('./indirect');");
  writeFileSync(`${directory}/indirect.js`, 'exports.limit = 1;');
  createRequire(`${directory}/`)('./entry');
  const originalHash = hashModule(`${directory}/entry.js`);
  writeFileSync(`${directory}/indirect.js`, 'exports.limit = 2;');
  assert.notEqual(hashModule(`${directory}/entry.js`), originalHash);
});
