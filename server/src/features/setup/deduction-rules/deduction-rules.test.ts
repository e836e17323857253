import { STANDARD_RATES } from '@tapak/dev/sample/builders';
import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { fetchHistory } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

/** On 3 February, with an Official who was absent on the 1st and 2nd. */
async function createRegencyWithAbsences(rates) {
  const regency = await createTestRegency(server, { rates });
  await server.advanceTo('2027-02-03 07:00');
  const [rule] = (await regency.admin.get('/admin/deduction-rules')).body.items;
  return {
    ...regency,
    postRule: (fields) =>
      regency.admin.post('/admin/deduction-rules', { ...STANDARD_RATES, ...fields }),
    patchRule: (change) => regency.admin.patch(`/admin/deduction-rules/${rule.id}`, change),
    fetchRecap: async (month = '2027-02') => (await fetchHistory(regency.official, month)).recap,
  };
}

test('a first rule applies from this month', async () => {
  const { regencyId, postRule, fetchRecap } = await createRegencyWithAbsences(null);

  await postRule({ regionId: regencyId }).expect(200);

  expect((await fetchRecap()).deductionPct).toBe(4);
});

test('a changed rule applies from next month', async () => {
  const { patchRule, fetchRecap } = await createRegencyWithAbsences(STANDARD_RATES);

  await patchRule({ absentPctPerDay: 3 }).expect(200);
  await server.advanceTo('2027-03-02 07:00');

  expect((await fetchRecap('2027-02')).rates).toEqual(STANDARD_RATES);
  expect((await fetchRecap('2027-03')).deductionPct).toBe(3);
});

test("a second rule for a region is that region's next version", async () => {
  const { regencyId, postRule } = await createRegencyWithAbsences(STANDARD_RATES);

  const response = await postRule({ regionId: regencyId, absentPctPerDay: 3 });

  expect(response.body.versions.map((version) => version.effectiveMonth)).toEqual([
    '2027-03',
    '2027-01',
  ]);
});

test('a change chosen for this month counts the month again', async () => {
  const { patchRule, fetchRecap } = await createRegencyWithAbsences(STANDARD_RATES);

  await patchRule({ absentPctPerDay: 3, effectiveMonth: '2027-02' });

  expect((await fetchRecap()).deductionPct).toBe(6);
});

test("the nearest region's rule wins", async () => {
  const { villageId, subdistrictId, postRule, fetchRecap } =
    await createRegencyWithAbsences(STANDARD_RATES);

  await postRule({ regionId: villageId, absentPctPerDay: 1 });
  await postRule({ regionId: subdistrictId, absentPctPerDay: 4 });

  expect((await fetchRecap()).deductionPct).toBe(2);
});

test.each([
  [{ effectiveMonth: '2027-01' }, { effectiveMonth: 'month_in_past' }],
  [{ latePctPerEvent: -1 }, { latePctPerEvent: 'too_small' }],
  [{ maxPctPerMonth: 101 }, { maxPctPerMonth: 'too_big' }],
  [{ earlyPctPerEvent: 0.12345 }, { earlyPctPerEvent: 'too_many_decimals' }],
])('the change %j is refused', async (change, expectedIssues) => {
  const { patchRule } = await createRegencyWithAbsences(STANDARD_RATES);

  expect(await fetchFieldIssues(patchRule(change))).toEqual(expectedIssues);
});
