import { notificationSchema } from '@tapak/core/api/notifications';
import { LANGUAGES } from '@tapak/core/language';
import { describe, expect, test } from 'vitest';
import { composeNotificationText } from './compose-text';
import { NOTIFICATION_TEMPLATES } from './templates';

const ACEH_TERMS = {
  village: 'Gampong',
  head: 'Keuchik',
  secretary: 'Keurani',
  subdistrict: 'Kecamatan',
};

/** Parsing drops the fields that `kind` does not have. */
function createEvent(kind, overrides = {}) {
  return notificationSchema.shape.event.parse({
    kind,
    applicationId: '00000000-0000-4000-8000-000000000001',
    applicationKind: 'leave',
    applicantName: 'Siti Aminah',
    villageId: '00000000-0000-4000-8000-000000000002',
    villageName: 'Sukamaju',
    tier: 'head',
    startDate: '2027-02-08',
    endDate: '2027-02-09',
    resumesOn: '2027-02-09',
    date: '2027-02-01',
    month: '2027-02',
    ...overrides,
  });
}

describe.each(LANGUAGES)('in language %s', (language) => {
  test.each(Object.keys(NOTIFICATION_TEMPLATES))('%s has no empty placeholder', (kind) => {
    const { title, body } = composeNotificationText(createEvent(kind), {
      language,
      terms: ACEH_TERMS,
    });

    expect(`${title}. ${body}`).not.toMatch(/ [ .,]|[{}]/);
  });
});

test("Indonesian uses the regency's own names for posts", () => {
  const text = composeNotificationText(createEvent('application_first_approved'), {
    language: 'id',
    terms: ACEH_TERMS,
  });

  expect(text).toEqual({
    title: 'Disetujui Keurani',
    body: expect.stringContaining('kini menunggu Keuchik.'),
  });
});

test('a range of one day is written as one date', () => {
  const event = createEvent('application_approved', {
    applicationKind: 'correction',
    endDate: '2027-02-08',
  });

  const { body } = composeNotificationText(event, { language: 'en', terms: ACEH_TERMS });

  expect(body).toBe('Your correction for 8 February 2027 is approved.');
});
