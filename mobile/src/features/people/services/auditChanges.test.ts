import { createInstance } from 'i18next';
import { commonStrings } from '../../../shared/i18n/commonStrings';
import { createFormatters } from '../../../shared/i18n/formatters';
import { peopleStrings } from '../strings';
import { listFieldChanges, listRecordChanges } from './auditChanges';

const translator = createInstance();
translator.init({
  lng: 'id',
  defaultNS: 'people',
  resources: { id: { people: peopleStrings.id, common: commonStrings.id } },
  interpolation: { defaultVariables: { terms: { villageNoun: 'desa', head: 'Kepala Desa' } } },
});

const context = {
  ...createFormatters('id', 'Asia/Jakarta'),
  t: translator.t,
  names: { v1: 'Sukamaju (Tanjung)', s1: 'Piket malam', u1: 'Siti Maesaroh' },
};

function listTexts(before, after) {
  const changes = listFieldChanges({ action: 'update', before, after }, context);
  return changes.map((change) => [change.label, change.before, change.after]);
}

test.each([
  [{ role: 'head' }, 'Kepala Desa'],
  [{ villageId: 'v1' }, 'Sukamaju (Tanjung)'],
  [{ timezone: 'Asia/Makassar' }, 'WITA'],
  [{ workDays: [1, 7] }, 'Sen, Min'],
  [{ dayHours: { 5: { startTime: '07:30', endTime: '11:00' } } }, 'Jumat 07.30 – 11.00'],
  [{ latePctPerEvent: 0.125 }, '0,125%'],
  [{ absentPctPerDay: 0 }, '0%'],
  [{ active: false }, 'Tidak'],
  [{ month: '2027-02' }, 'Februari 2027'],
  [{ withdrawnAt: '2027-01-31T23:50:00.000Z' }, '1 Feb 2027, 06.50 WIB'],
])('%j reads as "%s"', (snapshot, expectedText) => {
  expect(listTexts(null, snapshot)).toEqual([[expect.any(String), null, expectedText]]);
});

test('only the fields that differ are listed', () => {
  const before = { villageId: 'v1', scheduleId: 's1' };

  expect(listTexts(before, { ...before, scheduleId: null })).toEqual([
    ['Jadwal kerja', 'Piket malam', 'Jadwal utama desa'],
  ]);
});

test('a field that the app does not know is still listed', () => {
  expect(listTexts({ quota: 1 }, { quota: 2 })).toEqual([['quota', '1', '2']]);
});

test("an import's changed records are titled by name", () => {
  const entry = {
    before: { records: [{ userId: 'u1', education: 'D3' }] },
    after: { records: [{ userId: 'u1', education: 'S1' }] },
  };

  expect(listRecordChanges(entry, context, 25)).toMatchObject([
    { title: 'Siti Maesaroh', changes: [{ before: 'D3', after: 'S1' }] },
  ]);
});
