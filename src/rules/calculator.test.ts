import { INITIAL_CALCULATOR, pressKey } from './calculator';

test.each([
  ['2 + 3 × 4 =', '20'],
  ['. 1 + . 2 =', '0.3'],
  ['1 0 0 × 1 0 =', '1000'],
  ['3 √', '1.73205080757'],
  ['6 ÷ 9 √ =', '2'],
  ['5 × =', '25'],
  ['4 ÷ =', '0.25'],
  ['8 + − 3 =', '5'],
  ['5 ± × 2 =', '-10'],
  ['7 + 9 C 1 =', '8'],
  ['1 . . 5', '1.5'],
  ['0 0 7', '7'],
  ['3 × 3 M+ 4 × 4 M+ AC MR √', '5'],
  ['9 M+ 4 M− MR', '5'],
  ['9 M+ MC MR', '0'],
  ['1 ÷ 0 = 5', 'E'],
  ['4 ± √', 'E'],
  ['1 ÷ 0 = AC 2', '2'],
  ['9 9 9 9 9 9 9 × =', 'E'],
  ['1 2 3 4 5 6 7 8 9 0 1 2 3', '123456789012'],
])('%s displays %s', (keys, expected) => {
  expect(keys.split(' ').reduce(pressKey, INITIAL_CALCULATOR).display).toBe(expected);
});
