import { AFTER_REPORT_MONTH, finaliseReport, REPORT_MONTH } from '@tapak/dev/testing/reports';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test("a dispensation names the final month that holds a transferred official's days", async () => {
  const { admin, official, villageId, subdistrictId } = await createTestRegency(server);
  const newVillage = await createTestVillage(server, subdistrictId, { name: 'Mekarsari' });
  await server.advanceTo('2027-02-14 10:00');
  await admin.patch(`/admin/users/${official.id}`, { villageId: newVillage.villageId }).expect(200);
  await server.advanceTo(AFTER_REPORT_MONTH);
  await finaliseReport(newVillage.head, newVillage.villageId);

  const response = await admin.post('/admin/dispensations', {
    regionId: villageId,
    startDate: '2027-02-03',
    endDate: '2027-02-03',
    part: 'day',
    reason: 'Menara seluler mati',
  });

  expect(response.body.finalMonths).toMatchObject([
    { villageName: 'Mekarsari', month: REPORT_MONTH },
  ]);
});
