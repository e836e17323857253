import { parseDecimalInput } from './decimalInput';

test.each([
  ['0,5', 0.5],
  ['0.5', 0.5],
  [' -7,12 ', -7.12],
  ['', null],
  ['1.000,5', NaN],
  ['5 %', NaN],
])('parseDecimalInput(%j) gives %s', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});
