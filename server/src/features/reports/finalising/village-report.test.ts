import { createReportedRegency, fetchVillageReport } from '@tapak/dev/testing/reports';
import { sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test('the Head is shown the unexcused days of only the last three work days', async () => {
  const { head, official, villageId } = await createReportedRegency(server);

  const { recentUnexcusedDays } = await fetchVillageReport(head, villageId);

  expect(recentUnexcusedDays.filter((day) => day.userId === official.id)).toMatchObject([
    { date: '2027-02-24', kind: 'absent' },
    { date: '2027-02-26', kind: 'missing_out' },
  ]);
});

test("the Head is shown the number of the month's unchecked taps and mock attempts", async () => {
  const { head, official, villageId } = await createTestRegency(server);
  await server.advanceTo('2027-02-26 08:00');
  await sendTap(server, official, 'in', { fields: { mocked: true } });
  await sendTap(server, official, 'in', { fields: { rooted: true } }).expect(200);
  await server.advanceTo('2027-03-01 08:00');
  await sendTap(server, official, 'in', { fields: { rooted: true } }).expect(200);

  const report = await fetchVillageReport(head, villageId);

  expect(report.uncheckedCount).toBe(2);
});
