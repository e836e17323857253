import { EXCUSE_PARTS, LEAVE_TYPES } from '@tapak/core/rules/day';
import { formatDayMark } from '@tapak/core/rules/day-mark';
import { listDates, toInstant } from '@tapak/core/time';
import { seedTap } from '@tapak/dev/sample/seed-tap';
import { approveAtBothTiers, createLeave, sendCorrection } from '@tapak/dev/testing/applications';
import {
  AFTER_REPORT_MONTH,
  exportPdfText,
  exportWorkbook,
  REPORT_MONTH,
} from '@tapak/dev/testing/reports';
import { fetchHistory, TEST_JPEG } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { loadPersonFacts } from '../../records/settlement/load-facts';
import { settleUsers } from '../../records/settlement/settle';

const server = await startTestServer();
afterAll(() => server.stop());

const PROPERTY_OPTIONS = { seed: 5, numRuns: 6, endOnFailure: true };
const DATES = listDates('2027-02-01', '2027-02-28');
/** In the order of the report's columns. */
const FIGURE_FIELDS = [
  'workDays',
  'presentDays',
  'permissionDays',
  'sickDays',
  'dutyDays',
  'absentDays',
  'lateCount',
  'earlyCount',
  'excusedDays',
  'attendancePct',
  'deductionPct',
];

function createFactsArbitrary(kind, fields, minLength, maxLength) {
  const fact = fc.record({ kind: fc.constant(kind), date: fc.constantFrom(...DATES), ...fields });
  return fc.uniqueArray(fact, { selector: ({ date }) => date, minLength, maxLength });
}

const tapTimes = {
  inTime: fc.constantFrom('07:45', '08:10', '08:11', '09:30'),
  outTime: fc.constantFrom('16:00', '17:10', '15:59', null),
};
const factsArbitrary = fc
  .tuple(
    createFactsArbitrary('taps', tapTimes, 10, 22),
    createFactsArbitrary('leave', { type: fc.constantFrom(...LEAVE_TYPES) }, 1, 4),
    createFactsArbitrary('holiday', {}, 0, 3),
    createFactsArbitrary('dispensation', { part: fc.constantFrom(...EXCUSE_PARTS) }, 0, 3),
    createFactsArbitrary('correction', { part: fc.constantFrom(...EXCUSE_PARTS) }, 0, 3),
  )
  .map((factLists) => factLists.flat());

const createRateArbitrary = (max) =>
  fc.integer({ min: 0, max: max * 1000 }).map((value) => value / 1000);
const monthArbitrary = factsArbitrary.chain((facts) =>
  fc.record({
    facts: fc.constant(facts),
    shuffledFacts: fc.shuffledSubarray(facts, { minLength: facts.length }),
    rates: fc.record({
      latePctPerEvent: createRateArbitrary(2),
      earlyPctPerEvent: createRateArbitrary(2),
      absentPctPerDay: createRateArbitrary(5),
      maxPctPerMonth: fc.constantFrom(10, 50, 100),
    }),
  }),
);

const FACT_WRITERS = {
  taps: ({ official }, { date, inTime, outTime }) =>
    server.transact(async (tx) => {
      const range = { startDate: date, endDate: date };
      const person = await loadPersonFacts(tx, official.id, range);
      for (const [kind, time] of Object.entries({ in: inTime, out: outTime })) {
        if (!time) continue;
        await seedTap(tx, person, TEST_JPEG, {
          date,
          kind,
          at: toInstant(date, time, 'Asia/Jakarta'),
        });
      }
      await settleUsers(tx, [official.id], range);
    }),
  async leave(regency, { date, type }) {
    const leave = await createLeave(regency.official, { type, startDate: date, endDate: date });
    await approveAtBothTiers(regency, leave.id);
  },
  async correction(regency, { date, part }) {
    const { body } = await sendCorrection(regency.official, date, part).expect(200);
    for (const approver of [regency.secretary, regency.head]) {
      await approver.post(`/corrections/${body.id}/decision`, { decision: 'approved' }).expect(200);
    }
  },
  holiday: ({ admin, regencyId }, { date }) =>
    admin.post('/admin/holidays', { regionId: regencyId, date, name: 'Libur daerah' }).expect(200),
  dispensation: ({ admin, villageId }, { date, part }) =>
    admin
      .post('/admin/dispensations', {
        regionId: villageId,
        startDate: date,
        endDate: date,
        part,
        reason: 'Menara seluler rusak',
      })
      .expect(200),
};

async function enterMonth(rates, facts) {
  const regency = await createTestRegency(server, { rates });
  await server.advanceTo(AFTER_REPORT_MONTH);
  for (const fact of facts) await FACT_WRITERS[fact.kind](regency, fact);
  return { ...regency, history: await fetchHistory(regency.official) };
}

function listFigures(recap) {
  return FIGURE_FIELDS.map((field) => recap[field]);
}

function readPdfFigures(text) {
  const cells = text.split('Kaur Keuangan ')[1].split(' ', FIGURE_FIELDS.length);
  return cells.map((cell) => Number(cell.replace(',', '.')));
}

test("a random month's days add up, and its percentage is within 0 to 100", async () => {
  await fc.assert(
    fc.asyncProperty(monthArbitrary, async ({ rates, facts }) => {
      const { recap } = (await enterMonth(rates, facts)).history;

      expect(recap.presentDays + recap.leaveDays + recap.absentDays).toBe(recap.workDays);
      expect(recap.attendancePct).toBeGreaterThanOrEqual(0);
      expect(recap.attendancePct).toBeLessThanOrEqual(100);
    }),
    PROPERTY_OPTIONS,
  );
});

test('History, Dashboard, PDF and XLSX agree on a random month', async () => {
  await fc.assert(
    fc.asyncProperty(monthArbitrary, async ({ rates, shuffledFacts }) => {
      const { head, official, history } = await enterMonth(rates, shuffledFacts);
      const expectedFigures = listFigures(history.recap);
      const expectedMarks = DATES.map((date) =>
        formatDayMark(history.days.find((day) => day.date === date)),
      );

      const { body: dashboard } = await head.get(`/dashboard?month=${REPORT_MONTH}`).expect(200);
      const pdfText = await exportPdfText(head);
      const workbook = await exportWorkbook(head);

      expect(listFigures(dashboard.officials.find(({ userId }) => userId === official.id))).toEqual(
        expectedFigures,
      );
      expect(readPdfFigures(pdfText)).toEqual(expectedFigures);
      expect(workbook.Rekap[3].slice(3, 14)).toEqual(expectedFigures);
      expect(pdfText).toContain(`${official.fullName} ${expectedMarks.join(' ')}`);
      expect(workbook.Harian[3].slice(2)).toEqual(expectedMarks);
    }),
    PROPERTY_OPTIONS,
  );
});

test('facts entered in any order give the same recap', async () => {
  await fc.assert(
    fc.asyncProperty(monthArbitrary, async ({ rates, facts, shuffledFacts }) => {
      const ordered = await enterMonth(rates, facts);
      const shuffled = await enterMonth(rates, shuffledFacts);

      expect(listFigures(shuffled.history.recap)).toEqual(listFigures(ordered.history.recap));
    }),
    PROPERTY_OPTIONS,
  );
});
