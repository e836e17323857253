import { expect, test } from 'vitest';
import { parseRegionCode } from './region-code';

test.each([
  ['3524', { code: '35.24', type: 'regency', parentCode: null }],
  [' 35.24.01 ', { code: '35.24.01', type: 'subdistrict', parentCode: '35.24' }],
  ['3524012001', { code: '35.24.01.2001', parentCode: '35.24.01', isUrbanWard: false }],
  ['35.24.22.1005', { type: 'village', isUrbanWard: true }],
])('parseRegionCode reads %j', (text, expected) => {
  expect(parseRegionCode(text)).toMatchObject(expected);
});

test.each(['', '35', '3524010', '3524010001', '35.2401', '3,524E+09'])(
  'parseRegionCode rejects %j',
  (text) => {
    expect(parseRegionCode(text)).toBeNull();
  },
);
