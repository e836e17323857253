import type { ScheduleOverview } from '@tapak/core/api/attendance';
import type { CurrentUser } from '@tapak/core/api/auth';
import type { Tap } from '@tapak/core/api/taps';
import { sumMonth } from '@tapak/core/rules/recap';
import type { LocationFix } from '@tapak/mobile/src/ports';

// Monday 1 February 2027, 08:05 WIB, with a shift of 08:00 to 16:00 and 10 minutes of grace.
const DATE = '2027-02-01';
const NOW = `${DATE}T08:05:00+07:00`;
const TIMEZONE = 'Asia/Jakarta';
const OFFICE_PIN = { lat: -7.12, lng: 112.41 };

export const FIX_AT_OFFICE: LocationFix = { ...OFFICE_PIN, accuracyM: 8, mocked: false };

export function createCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-1',
    authUid: 'user-1',
    employeeId: 'siti',
    email: null,
    fullName: 'Siti Maesaroh',
    position: 'Kaur Keuangan',
    role: 'official',
    actingTiers: [],
    regencyId: 'regency-1',
    regencyName: 'Wanasari',
    subdistrictId: 'subdistrict-1',
    subdistrictName: 'Tanjung',
    villageId: 'village-1',
    villageName: 'Sukamaju',
    scheduleId: null,
    terms: {
      village: 'Desa',
      head: 'Kepala Desa',
      secretary: 'Sekretaris Desa',
      subdistrict: 'Kecamatan',
    },
    timezone: TIMEZONE,
    language: 'en',
    active: true,
    mustChangePassword: false,
    privacyAcknowledged: true,
    notificationsEnabled: true,
    pushToken: null,
    createdAt: NOW,
    serverTime: NOW,
    ...overrides,
  };
}

export function createTap(overrides: Partial<Tap> = {}): Tap {
  return {
    ...FIX_AT_OFFICE,
    id: 'tap-1',
    userId: 'user-1',
    clientId: null,
    date: DATE,
    kind: 'in',
    serverTime: NOW,
    deviceTime: NOW,
    timezone: TIMEZONE,
    distanceM: 0,
    selfieKey: 'selfie-1',
    lateMin: 0,
    earlyMin: 0,
    flags: [],
    disallowed: false,
    disallowedReason: null,
    ...overrides,
  };
}

/** `today` overrides fields of an open work day that has no tap. */
export function createOverview(today: Partial<ScheduleOverview['today']> = {}): ScheduleOverview {
  return {
    serverTime: NOW,
    validUntil: '2027-02-02T00:00:00+07:00',
    office: {
      ...OFFICE_PIN,
      id: 'office-1',
      villageId: 'village-1',
      radiusM: 100,
      timezone: TIMEZONE,
      startsOn: DATE,
    },
    allowedMockApps: [],
    today: {
      date: DATE,
      timezone: TIMEZONE,
      shift: {
        startsAt: `${DATE}T08:00:00+07:00`,
        lateAfter: `${DATE}T08:10:00+07:00`,
        endsAt: `${DATE}T16:00:00+07:00`,
      },
      holidayName: null,
      leaveType: null,
      state: 'not_in',
      status: null,
      closed: false,
      lateMin: 0,
      earlyMin: 0,
      missingOut: false,
      excused: null,
      inTap: null,
      outTap: null,
      ...today,
    },
    week: [],
    lastTap: today.outTap ?? today.inTap ?? null,
    recap: {
      ...sumMonth([], null),
      userId: 'user-1',
      month: '2027-02',
      rates: null,
      throughDate: null,
      version: 0,
      generatedAt: NOW,
    },
  };
}
