import { expect, test } from 'vitest';
import { compareByReportOrder, inferRoleFromPosition } from './positions';

const TITLES = { head: 'Sangadi', secretary: 'Sekretaris Desa' };

test.each([
  ['KEPALA DESA', 'head'],
  ['Pj. Kades Sukamaju', 'head'],
  ['Sangadi', 'head'],
  ['Ka. Desa', 'head'],
  ['Kuwu', 'head'],
  ['Sek. Desa', 'secretary'],
  ['Sekertaris Desa', 'secretary'],
  ['Sekretaris', 'secretary'],
  ['Plt. Sekretaris Desa', 'official'],
  ['Kepala Desa (Plt.)', 'official'],
  ['Sekdes (Plt. Kepala Desa)', 'secretary'],
  ['Sekretaris BPD', 'official'],
  ['Kepala Dusun', 'official'],
  ['Staf Kepala Desa', 'official'],
])('the position "%s" has the role %s', (position, expectedRole) => {
  expect(inferRoleFromPosition(position, TITLES)).toBe(expectedRole);
});

test('report order recognizes other spellings and numbered hamlets', () => {
  const positions = [
    'Sangadi',
    'Sekdes',
    'Kepala Seksi Pemerintahan',
    'Kasi Kesra',
    'KASI PELAYANAN',
    'Kaur TU & Umum',
    'Kepala Urusan Keuangan',
    'Kaur Perencanaan',
    'Kadus 2',
    'Kadus 10',
    'Staf Desa',
    'Operator',
  ];
  const staff = positions.map((position) => ({
    position,
    role: inferRoleFromPosition(position, TITLES),
    fullName: 'Siti',
  }));

  expect([...staff].reverse().sort(compareByReportOrder)).toEqual(staff);
});
