import {
  createImportedRegency,
  importFile,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

const importHolidays = (lines: string[]) => importFile(regency.admin, 'holidays', lines);
const createCalendar = (...lines: string[]) => [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'SUMMARY:Idulfitri',
  ...lines,
  'END:VEVENT',
  'END:VCALENDAR',
];

async function listHolidayDates() {
  const holidays = await server.db.query<{ date: string }>(
    'SELECT date FROM holidays WHERE region_id = $1 ORDER BY date',
    [regency.regencyId],
  );
  return holidays.map((holiday) => holiday.date);
}

describe('importing holidays', () => {
  test.each([
    [
      'day-first dates',
      [
        '\uFEFFNo;Tanggal;Hari;Keterangan',
        '1;10/03/2027;Rabu;Idulfitri',
        '2;11/03/2027;Kamis;Idulfitri',
      ],
    ],
    ['day-first dates with no weekday', ['Tanggal;Nama', '10/3/27;Idulfitri', '11/3/27;Idulfitri']],
    ['a written-out range', ['Tanggal;Nama', '10-11 Maret 2027;Idulfitri']],
    [
      'the year in the title',
      ['HARI LIBUR TAHUN 2027;', 'Tanggal;Keterangan', '10 dan 11 Maret;Idulfitri'],
    ],
    ['an end date column', ['Name,End date,Start date', 'Idulfitri,2027-03-11,2027-03-10']],
    [
      'a calendar, whose end date is exclusive',
      createCalendar('DTSTART;VALUE=DATE:20270310', 'DTEND;VALUE=DATE:20270312'),
    ],
    ['a calendar in UTC', createCalendar('DTSTART:20270309T170000Z', 'DTEND:20270311T170000Z')],
  ])('reads %s', async (_case, lines) => {
    await importHolidays(lines);
    expect(await listHolidayDates()).toEqual(['2027-03-10', '2027-03-11']);
  });

  test('makes one holiday of two on the same date, also the second time', async () => {
    const lines = ['tanggal,nama', '2027-06-01,Pancasila', '2027-06-01,Waisak'];
    await importHolidays(lines);
    expect(await importHolidays(lines)).toMatchObject({ updated: 0, unchanged: 1, skipped: 1 });
  });

  test('does not bring back a withdrawn holiday', async () => {
    const lines = ['tanggal,nama', '2027-03-12,Cuti Bersama'];
    await importHolidays(lines);
    await server.db.query('UPDATE holidays SET withdrawn_at = $2 WHERE region_id = $1', [
      regency.regencyId,
      '2027-01-31',
    ]);
    expect(await importHolidays(lines)).toMatchObject({ created: 0, skipped: 1 });
  });

  test('skips a calendar’s observance', async () => {
    const result = await importHolidays(
      createCalendar('DTSTART;VALUE=DATE:20270421', 'DESCRIPTION:Perayaan'),
    );
    expect(result).toMatchObject({ created: 0, skipped: 1 });
  });

  test('turns a past absence into a holiday', async () => {
    const { admin, official } = await createTestRegency(server);
    await server.advanceTo('2027-02-05 08:00');
    await importFile(admin, 'holidays', ['tanggal,nama', '2027-02-02,Hari Jadi']);
    const { body } = await official.get('/history?month=2027-02');
    expect(body.recap).toMatchObject({ workDays: 3, absentDays: 3 });
  });

  test.each([
    ['a month-first date', ['tanggal,nama', '03/25/2027,Cuti'], 'day first'],
    [
      'a weekday that contradicts the date',
      ['tanggal,hari,nama', '03/10/2027,Rabu,Idulfitri'],
      'Sunday, 3 October 2027',
    ],
    [
      'a month-first fixed holiday',
      ['tanggal,nama', '06/01/2027,Hari Lahir Pancasila'],
      'month first',
    ],
    [
      'a month-first Hijri holiday',
      ['tanggal,nama', '3/9/27,Cuti Bersama Idul Fitri'],
      'month first',
    ],
    [
      'a repeating event',
      createCalendar('DTSTART;VALUE=DATE:20270310', 'RRULE:FREQ=YEARLY'),
      'repeating',
    ],
    ['an event on 30 February', createCalendar('DTSTART;VALUE=DATE:20270230'), 'not a date'],
  ])('reports %s', async (_case, lines, expectedText) => {
    const { problems } = await importHolidays(lines);
    expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining(expectedText) }]);
  });
});
