import type { Role } from '@tapak/core/rules/scope';
import type { Queryable } from '@tapak/server/db/database';

/** The password of every sample and test account. */
export const SAMPLE_PASSWORD = 'contoh-tapak';

/** The sample accounts that the dev panel offers. Village staff work in the first village. */
export const SAMPLE_LOGINS = {
  official: { employeeId: 'siti', fullName: 'Siti Maesaroh', position: 'Kaur Keuangan' },
  secretary: { employeeId: 'dewi', fullName: 'Dewi Anggraini', position: 'Sekretaris Desa' },
  head: { employeeId: 'agus', fullName: 'Agus Supriyanto', position: 'Kepala Desa' },
  monitor: {
    employeeId: 'ratna',
    fullName: 'Ratna Wulandari',
    position: 'Kasi Pemerintahan Kecamatan',
  },
  admin: { employeeId: 'admin', fullName: 'Hadi Prasetyo', position: 'Admin Kabupaten' },
} satisfies Record<Role, object>;

export interface SampleLogin {
  role: Role;
  employeeId: string;
  password: string;
  fullName: string;
  position: string;
  regionName: string;
}

export function listSampleLogins(db: Queryable, now: Date): Promise<SampleLogin[]> {
  return db.query<SampleLogin>(
    `SELECT u.role, u.employee_id, $3::text AS password, u.full_name, u.position,
       coalesce(u.village_name, u.subdistrict_name, regency.name) AS region_name
     FROM users_at($1) u JOIN regions regency ON regency.id = u.regency_id
     WHERE u.employee_id = ANY($2) ORDER BY u.role`,
    [now, Object.values(SAMPLE_LOGINS).map((login) => login.employeeId), SAMPLE_PASSWORD],
  );
}
