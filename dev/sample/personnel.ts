import type { User } from '@tapak/core/api/auth';
import type { Personnel } from '@tapak/core/api/people';
import {
  addDays,
  addMonths,
  getFirstDate,
  getMonth,
  toInstant,
  type IsoDate,
} from '@tapak/core/time';
import { createAccount } from '@tapak/server/features/people/accounts/create';
import { deactivateAccount, updateAccount } from '@tapak/server/features/people/accounts/update';
import { updatePerson } from '@tapak/server/features/people/personnel/service';
import { updatePersonnelRecords } from '@tapak/server/records/personnel';
import type { Actor } from '@tapak/server/records/sessions';
import { SAMPLE_TIME_ZONE } from './calendar';
import { loadSampleActor, type SampleContext } from './context';
import { SAMPLE_LOGINS } from './logins';
import { createSeededRandom, type SeededRandom } from './random';

const FEMALE_NAME = /^(Dewi|Dian|Endang|Fitri|Indah|Lestari|Nur|Putri|Ratna|Rina|Siti|Sri|Yanti) /;
// A woman's NIK holds her day of birth plus 40.
const FEMALE_DAY_OFFSET = 40;

function pickDate(random: SeededRandom, firstYear: number, lastYear: number): IsoDate {
  return addDays(`${random.nextInteger(firstYear, lastYear)}-01-01`, random.nextInteger(0, 364));
}

/** Every number is invented: no region has the code 3599, and no network the prefix 0800. */
function createPersonnel(user: User): Partial<Personnel> {
  const random = createSeededRandom(`personnel ${user.employeeId}`);
  const isFemale = FEMALE_NAME.test(user.fullName);
  const birthDate = pickDate(random, 1968, 1995);
  const appointmentDate = pickDate(random, 2018, 2024);
  const appointmentYear = appointmentDate.slice(0, 4);
  const nikDay = String(Number(birthDate.slice(8)) + (isFemale ? FEMALE_DAY_OFFSET : 0));
  const serviceNumbers = user.villageName
    ? { nipd: `${appointmentYear}.${random.nextInteger(1000, 9999)}` }
    : {
        nip: `${birthDate.replaceAll('-', '')}${appointmentYear}01${isFemale ? 2 : 1}001`,
        rank: 'Penata (III/c)',
      };
  return {
    ...serviceNumbers,
    nik: `359901${nikDay.padStart(2, '0')}${birthDate.slice(5, 7)}${birthDate.slice(2, 4)}000${random.nextInteger(1, 9)}`,
    gender: isFemale ? 'female' : 'male',
    birthPlace: random.pickItem(['Wanasari', 'Wanasari', 'Jombang', 'Kediri', 'Madiun']),
    birthDate,
    religion: 'Islam',
    education: random.pickItem(['SMA/SMK', 'SMA/SMK', 'D3', 'D4/S1']),
    appointmentNumber: `141/${random.nextInteger(10, 60)}/${appointmentYear}`,
    appointmentDate,
    phone: `0800 0000 ${random.nextInteger(1000, 9999)}`,
    address: `Dusun Krajan RT 0${random.nextInteger(1, 9)} RW 0${random.nextInteger(1, 4)}, ${user.villageName ?? 'Sukamaju'}`,
  };
}

/** Fills every record, then makes a few dated changes for the history of postings and the audit trail. */
export async function seedSamplePersonnel(sample: SampleContext): Promise<void> {
  const { context, clock, regencyId, startDate, today } = sample;
  const users = await context.db.query<User>('SELECT * FROM users_at($1) WHERE regency_id = $2', [
    clock.now(),
    regencyId,
  ]);
  await updatePersonnelRecords(
    context.db,
    users.map((user) => ({ userId: user.id, ...createPersonnel(user) })),
  );

  function findStaff(villageName: string, position: string): User {
    const user = users.find(
      (candidate) => candidate.villageName === villageName && candidate.position === position,
    );
    if (!user) throw new Error(`No sample user has position ${position} in ${villageName}`);
    return user;
  }

  function loadActorOn(date: IsoDate, role: 'admin' | 'secretary'): Promise<Actor> {
    clock.setTime(toInstant(date, '16:20', SAMPLE_TIME_ZONE), true);
    return loadSampleActor(context, role);
  }

  const retiree = findStaff('Wonoasri', 'Kasi Pelayanan');
  const { villageId, position } = retiree;
  const lastDay = addDays(startDate, 45);
  await deactivateAccount(context, await loadActorOn(addDays(lastDay, -7), 'admin'), retiree.id, {
    lastDay,
  });

  const successor = findStaff('Wonoasri', 'Kaur Tata Usaha dan Umum');
  await updateAccount(context, await loadActorOn(addDays(lastDay, 3), 'admin'), successor.id, {
    position,
  });

  const official = findStaff('Sukamaju', SAMPLE_LOGINS.official.position);
  await updatePerson(context, await loadActorOn(addDays(today, -14), 'secretary'), official.id, {
    education: 'S2',
    phone: '0800 0000 2718',
  });

  const transferee = findStaff('Sumber Agung', 'Kaur Tata Usaha dan Umum');
  const nextMonthStart = getFirstDate(addMonths(getMonth(today), 1));
  const admin = await loadActorOn(addDays(today, -7), 'admin');
  await updateAccount(context, admin, transferee.id, { villageId, effectiveFrom: nextMonthStart });
  await createAccount(context, admin, {
    fullName: 'Bayu Firmansyah',
    role: 'official',
    position: 'Staf Desa',
    villageId,
    startsOn: nextMonthStart,
  });
}
