import { createFormatters } from './formatters';

const indonesian = createFormatters('id', 'Asia/Jakarta');
const english = createFormatters('en', 'Asia/Jakarta');

test.each([
  ['formatDate', ['2027-01-07', 'full'], 'Kamis, 7 Januari 2027', 'Thursday, 7 January 2027'],
  ['formatDateRange', ['2027-05-23', '2027-05-24'], '23 – 24 Mei 2027', '23 – 24 May 2027'],
  [
    'formatDateRange',
    ['2026-12-31', '2027-01-02'],
    '31 Des 2026 – 2 Jan 2027',
    '31 Dec 2026 – 2 Jan 2027',
  ],
  ['formatWeekday', [7], 'Minggu', 'Sunday'],
  ['formatDateTime', ['2027-01-31T23:50:00Z'], '1 Feb 2027, 06.50 WIB', '1 Feb 2027, 06:50 WIB'],
  ['formatZonedTime', ['2027-01-31T23:50:00Z', 'Asia/Jayapura'], '08.50 WIT', '08:50 WIT'],
  ['formatDuration', [455], '7 jam 35 menit', '7 h 35 min'],
  ['formatNumber', [10000.125], '10.000,125', '10,000.125'],
  ['formatPercent', [90], '90,0%', '90.0%'],
  ['formatPercent', [5.25], '5,25%', '5.25%'],
  ['formatPercent', [null], '–', '–'],
  ['formatFileSize', [1_572_864], '1,5 MB', '1.5 MB'],
])('%s(%j) gives "%s" and "%s"', (name, args, expectedIndonesian, expectedEnglish) => {
  expect(indonesian[name](...args)).toBe(expectedIndonesian);
  expect(english[name](...args)).toBe(expectedEnglish);
});
