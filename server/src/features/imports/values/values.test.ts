import { addDays } from '@tapak/core/time';
import dayjs from 'dayjs';
import 'dayjs/locale/id.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDates } from './date-lists';
import { parseDate } from './dates';
import { toPersonKey } from './person-name';

describe('parseDate', () => {
  test('reads back any date in any supported pattern and language', () => {
    const dates = fc
      .integer({ min: 0, max: 40_000 })
      .map((offset) => addDays('1940-01-01', offset));
    const patterns = fc.constantFrom(
      'YYYY-MM-DD',
      'DD/MM/YYYY',
      'D-M-YYYY',
      'DD.MM.YYYY',
      'D MMMM YYYY',
      'DD-MMM-YYYY',
      'dddd, D MMMM YYYY',
      'MMMM D, YYYY',
      'YYYY-MM-DD HH:mm:ss',
    );
    fc.assert(
      fc.property(dates, patterns, fc.constantFrom('id', 'en'), (date, pattern, language) => {
        expect(parseDate(dayjs(date).locale(language).format(pattern))).toBe(date);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });

  test('reads Excel’s serial number', () => {
    expect(parseDate('46388')).toBe('2027-01-01');
  });

  test.each(['30/02/2027', '12/25/2027', '01/02/27', '2027', 'Maret 2027', '2027-01-01T17:00:00Z'])(
    'refuses %s',
    (text) => {
      expect(parseDate(text, '2027')).toBeNull();
    },
  );
});

describe('parseDates', () => {
  test.each([
    ['9, 12 dan 15 Maret 2027', ['2027-03-09', '2027-03-12', '2027-03-15']],
    ['31 Maret - 1 April 2025', ['2025-03-31', '2025-04-01']],
    ['Rabu-Kamis, 10 s.d. 11 Maret 2027', ['2027-03-10', '2027-03-11']],
    ['11-10 Maret 2027', null],
  ])('reads %s', (text, expected) => {
    expect(parseDates(text)).toEqual(expected);
  });
});

describe('toPersonKey', () => {
  test.each([
    'Drs. H. Ma’ruf Amin, S.Pd.I., M.M.',
    "MA'RUF AMIN",
    'H.Maruf Amin S.Sos',
    'Maruf Amin, SE',
  ])('ignores the titles of %s', (name) => {
    expect(toPersonKey(name)).toBe('marufamin');
  });

  test('keeps an initial that is part of the name', () => {
    expect(toPersonKey('M. Amin')).not.toBe(toPersonKey('Amin'));
  });
});
