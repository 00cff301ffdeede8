import * as fc from 'fast-check';
import { buildTrigramFilter, mayContain } from './trigram-filter';

const TEXT = '接地抵抗と絶縁抵抗を6.6kvの電路で測る';
const filter = buildTrigramFilter(TEXT);

test('every part of the text passes', () => {
  const position = fc.nat(TEXT.length);
  fc.assert(
    fc.property(position, position, (start, end) => mayContain(filter, TEXT.slice(start, end))),
    { seed: 7 },
  );
});

test('another order of its words does not pass', () => {
  expect(mayContain(filter, '絶縁接地')).toBe(false);
});
