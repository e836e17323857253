import { expect, test } from 'vitest';
import { getClientAddress } from './client-address';

test.each([
  ['127.0.0.2', '127.0.0.2'],
  ['::ffff:127.0.0.2', '::ffff:127.0.0.2'],
  ['2001:db8:a:b:1:2:3:4', '2001:db8:a:b::/64'],
  ['2001:0DB8:a:b::9', '2001:db8:a:b::/64'],
  ['2001:db8::b:1:2:3:4', '2001:db8:0:b::/64'],
  ['::1', '0:0:0:0::/64'],
])('%s is limited as %s', (ip, expected) => {
  expect(getClientAddress({ ip })).toBe(expected);
});
