import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { compileFigures } from './compile-figure';
import { figureSchema } from './figure-schema';

function listPaths(...draw) {
  const figure = v.parse(figureSchema, { alt: '試験のための図であり、線と図形だけが描かれている。', draw });
  return compileFigures({ figure }, { sourceId: 'topic', glyphs: {} })
    ['topic.figure'].shapes.flatMap(({ d }) => d.split(/(?=M)/))
    .sort();
}

const line = { line: [10, 0, 30, 0] };

for (const [option, group, secondLine] of [
  ['symmetric', { symmetric: true }, [90, 100, 70, 100]],
  ['step', { repeat: 2, step: [0, 20] }, [110, 120, 130, 120]],
  ['turn', { repeat: 2, turn: 180 }, [90, 100, 70, 100]],
]) {
  test(`a group with ${option} draws the same as its copies written out`, () => {
    assert.deepEqual(
      listPaths({ group: [100, 100], ...group, draw: [line] }),
      listPaths({ line: [110, 100, 130, 100] }, { line: secondLine }),
    );
  });
}
