import { expect, test } from 'vitest';
import { validateInput } from '../errors/field-issues';
import { dateSchema } from './fields';

test.each([
  [null, 'required'],
  [undefined, 'required'],
  ['2027-02-30', 'invalid_date'],
  [20270208, 'invalid_date'],
])('dateSchema reports %j as %s', (input, code) => {
  expect(validateInput(dateSchema, input).issues).toMatchObject([{ code }]);
});
