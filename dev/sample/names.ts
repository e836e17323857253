import type { Role } from '@tapak/core/rules/scope';
import type { SeededRandom } from './random';

const GIVEN_NAMES =
  'Ahmad Andi Bambang Dedi Eko Endang Fitri Hendra Indah Joko Lestari Muhammad Nur Putri Rina Rudi Slamet Sri Teguh Wahyu Yanti Yusuf Dian Tri'.split(
    ' ',
  );
const SECOND_NAMES =
  'Hidayat Kurnia Maulana Nugraha Permana Pratama Purnama Rahayu Rahman Santosa Saputra Setia Utama Wibawa Wijaya Cahya Kusuma Mulya'.split(
    ' ',
  );

/** A village's posts, in report order. */
export const VILLAGE_POSTS: { role: Role; position: string }[] = [
  { role: 'head', position: 'Kepala Desa' },
  { role: 'secretary', position: 'Sekretaris Desa' },
  ...[
    'Kasi Pemerintahan',
    'Kasi Kesejahteraan',
    'Kasi Pelayanan',
    'Kaur Tata Usaha dan Umum',
    'Kaur Keuangan',
    'Kaur Perencanaan',
    'Kepala Dusun I',
    'Kepala Dusun II',
    'Kepala Dusun III',
    'Staf Desa',
  ].map((position) => ({ role: 'official' as const, position })),
];

export function createPersonName(random: SeededRandom): string {
  return `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(SECOND_NAMES)}`;
}
