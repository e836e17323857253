import {
  approveAtBothTiers,
  createLeave,
  sendDecision,
  TEST_PDF,
} from '@tapak/dev/testing/applications';
import { createReportedRegency, finaliseReport, sendReopen } from '@tapak/dev/testing/reports';
import { fetchDay, sendTap } from '@tapak/dev/testing/taps';
import { TEST_OFFICE_PIN, type TestRegency } from '@tapak/dev/testing/test-regency';
import type { TestServer } from '@tapak/dev/testing/test-server';
import { createTestUser, type TestUser } from '@tapak/dev/testing/test-user';
import type { ScreenViewer } from '../../dev/app/testing/screenTable';

export interface ScreenRecords {
  viewers: Record<ScreenViewer, TestUser | null>;
  ids: Record<string, string>;
}

const LONG_VILLAGE_NAME = 'Karanganyar Kidul Sumberagung';
const LONG_ACCOUNT = {
  fullName: 'Hj. Raden Ayu Nurhalimah Kusumawardhani, S.Pd.',
  position: 'Kaur Tata Usaha dan Umum',
};

async function seedSettings({ admin, regencyId, subdistrictId }: TestRegency): Promise<void> {
  const regionId = regencyId;
  const bodiesByPath = {
    '/admin/regions': { type: 'village', name: 'Mekarsari', parentId: subdistrictId },
    '/admin/holidays': { regionId, date: '2027-03-05', name: 'Hari Jadi Kabupaten Wanasari' },
    '/admin/special-hours': {
      regionId,
      name: 'Ramadan 1448 H',
      startDate: '2027-03-02',
      endDate: '2027-03-09',
      startTime: '08:00',
      endTime: '15:00',
    },
    '/admin/dispensations': {
      regionId,
      startDate: '2027-02-02',
      endDate: '2027-02-02',
      part: 'in',
      reason: 'Menara seluler padam akibat banjir',
    },
  };
  for (const [path, body] of Object.entries(bodiesByPath)) await admin.post(path, body).expect(200);
}

/** Returns the id of an application that waits for the Head. */
async function seedApplications(regency: TestRegency): Promise<string> {
  const { official, secretary } = regency;
  const reason = 'Demam sejak semalam; puskesmas menyarankan istirahat.';
  const approved = await createLeave(official, { reason, endDate: '2027-02-08' });
  await approveAtBothTiers(regency, approved.id);
  const dates = { startDate: '2027-03-03', endDate: '2027-03-04' };
  const pending = await createLeave(official, { type: 'sick', reason, ...dates }, [TEST_PDF]);
  await sendDecision(secretary, pending.id, 'approved', 'Lekas sembuh, Bu.').expect(200);
  return pending.id;
}

/** Adds a disallowed tap, a mock attempt and a flagged tap, and returns the last one's id. */
async function seedReviewedTaps(server: TestServer, regency: TestRegency): Promise<string> {
  const { official, head } = regency;
  const day = await fetchDay(official, '2027-02-25');
  const review = { action: 'disallowed', note: 'Wajah pada foto bukan yang bersangkutan' };
  await head.post(`/taps/${day?.inTap?.id}/reviews`, review).expect(200);
  await sendTap(server, official, 'in', { fields: { mocked: true } });
  const response = await sendTap(server, official, 'in', { fields: { rooted: true } });
  return response.body.id;
}

/** A regency on 1 March 2027, with long names and at least one record for every screen. */
export async function seedScreenRecords(server: TestServer): Promise<ScreenRecords> {
  const regency = await createReportedRegency(server, { name: LONG_VILLAGE_NAME });
  const { subdistrictId, villageId, official, head, admin } = regency;
  const firstSignIn = await createTestUser(server, 'official', villageId, LONG_ACCOUNT);
  await server.db.query('UPDATE users SET privacy_acknowledged_at = NULL WHERE id = $1', [
    firstSignIn.id,
  ]);
  const temporaryPassword = await createTestUser(server, 'official', villageId, {
    fullName: 'Bambang Wijaya',
    position: 'Kepala Dusun I',
    passwordExpiresAt: new Date('2027-03-15'),
  });

  await seedSettings(regency);
  const applicationId = await seedApplications(regency);
  const tapId = await seedReviewedTaps(server, regency);
  const pin = { ...TEST_OFFICE_PIN, accuracyM: 8, mocked: false };
  await head.post('/pin-proposals', pin).expect(200);
  const report = await finaliseReport(head, villageId);
  await sendReopen(admin, { villageId }).expect(200);

  return {
    viewers: { ...regency, firstSignIn, temporaryPassword, signedOut: null },
    ids: {
      subdistrictId,
      villageId,
      applicationId,
      tapId,
      userId: official.id,
      reportId: report.id,
    },
  };
}
