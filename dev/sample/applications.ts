import type { Decision } from '@tapak/core/rules/application-state';
import type { LeaveType } from '@tapak/core/rules/day';
import { TIERS, type Tier } from '@tapak/core/rules/scope';
import { addDays, getWeekday, HOUR_MS, toInstant, type IsoDate } from '@tapak/core/time';
import { runTransaction } from '@tapak/server/context';
import { queryOne } from '@tapak/server/db/database';
import { changeApplication } from '@tapak/server/features/applications/change';
import { submitCorrection, submitLeave } from '@tapak/server/features/applications/submit';
import type { Actor } from '@tapak/server/records/sessions';
import { loadPersonFacts } from '@tapak/server/records/settlement/load-facts';
import { SAMPLE_TIME_ZONE } from './calendar';
import { loadActor, loadSampleActor, type SampleContext } from './context';
import { drawLetter } from './letters';
import { seedTap } from './seed-tap';
import { drawPortrait } from './selfies';

/** Offsets are in weekdays from today. */
interface ApplicationSeed {
  position: string;
  /** A correction is for a late in-tap. */
  type: LeaveType | 'correction';
  submitOffset: number;
  dayOffsets: [number, number];
  reason: string;
  letterTitle?: string;
  decisions?: Partial<Record<Tier, [Decision, string?]>>;
}

const SEEDS: ApplicationSeed[] = [
  {
    position: 'Kaur Keuangan',
    type: 'sick',
    submitOffset: -30,
    dayOffsets: [-30, -29],
    reason: 'Demam sejak semalam; puskesmas menyarankan istirahat dua hari.',
    letterTitle: 'Surat Keterangan Sakit',
    decisions: { secretary: ['approved', 'Lekas sembuh, Bu.'], head: ['approved'] },
  },
  {
    position: 'Kaur Keuangan',
    type: 'permission',
    submitOffset: -15,
    dayOffsets: [-12, -12],
    reason: 'Mengantar orang tua mengurus dokumen di kota.',
    decisions: { secretary: ['rejected', 'Hari itu ada pemeriksaan kas. Mohon pilih hari lain.'] },
  },
  {
    position: 'Kasi Pelayanan',
    type: 'correction',
    submitOffset: -8,
    dayOffsets: [-9, -9],
    reason: 'Sudah di kantor sejak pukul 07.45, tetapi listrik padam dan sinyal hilang.',
    decisions: { secretary: ['approved', 'Benar, saya juga di kantor.'], head: ['approved'] },
  },
  {
    position: 'Kasi Pemerintahan',
    type: 'duty',
    submitOffset: -4,
    dayOffsets: [-1, 2],
    reason: 'Bimbingan teknis administrasi kependudukan di kabupaten.',
    letterTitle: 'Surat Perintah Tugas',
    decisions: { secretary: ['approved'], head: ['approved'] },
  },
  {
    position: 'Kaur Keuangan',
    type: 'duty',
    submitOffset: -3,
    dayOffsets: [3, 3],
    reason: 'Rekonsiliasi dana desa di kantor kecamatan.',
    letterTitle: 'Surat Undangan',
    decisions: { secretary: ['approved', 'Bawa buku kas umum.'] },
  },
  {
    position: 'Kaur Perencanaan',
    type: 'correction',
    submitOffset: -1,
    dayOffsets: [-1, -1],
    reason: 'Tiba pukul 07.50, tetapi HP mati dan baru menyala setelah diisi daya.',
  },
  {
    position: 'Kepala Dusun I',
    type: 'sick',
    submitOffset: -1,
    dayOffsets: [1, 2],
    reason: 'Operasi gigi di RSUD; dokter meminta istirahat dua hari.',
    letterTitle: 'Surat Keterangan Dokter',
  },
];

function addWeekdays(date: IsoDate, weekdayCount: number): IsoDate {
  const step = Math.sign(weekdayCount);
  if (step === 0) return date;
  const nextDate = addDays(date, step);
  return addWeekdays(nextDate, getWeekday(nextDate) > 5 ? weekdayCount : weekdayCount - step);
}

async function loadApplicant({ context }: SampleContext, position: string): Promise<Actor> {
  const { villageId } = await loadSampleActor(context, 'head');
  const { employeeId } = await queryOne<{ employeeId: string }>(
    context.db,
    'SELECT employee_id FROM users_at($1) WHERE village_id = $2 AND position = $3',
    [context.clock.now(), villageId, position],
  );
  return loadActor(context, employeeId);
}

async function seedLateTap({ context }: SampleContext, user: Actor, date: IsoDate): Promise<void> {
  const portrait = await drawPortrait(user.employeeId);
  const at = toInstant(date, '08:47', SAMPLE_TIME_ZONE);
  await runTransaction(context, async (tx) => {
    const person = await loadPersonFacts(tx, user.id, { startDate: date, endDate: date });
    await seedTap(tx, person, portrait, { date, kind: 'in', at });
  });
}

async function submitSeed(sample: SampleContext, seed: ApplicationSeed): Promise<{ id: string }> {
  const { type, reason, dayOffsets, letterTitle } = seed;
  const applicant = await loadApplicant(sample, seed.position);
  const startDate = addWeekdays(sample.today, dayOffsets[0]);
  const endDate = addWeekdays(sample.today, dayOffsets[1]);
  const files = letterTitle ? [await drawLetter(letterTitle, reason)] : [];
  if (type !== 'correction') {
    return submitLeave(sample.context, applicant, { type, startDate, endDate, reason }, files);
  }
  await seedLateTap(sample, applicant, startDate);
  return submitCorrection(
    sample.context,
    applicant,
    { date: startDate, part: 'in', reason },
    files,
  );
}

/** Gives the village of the sample logins applications in each queue and some decided ones. */
export async function seedSampleApplications(sample: SampleContext): Promise<void> {
  const { context, clock, today } = sample;
  for (const seed of SEEDS) {
    clock.setTime(
      toInstant(addWeekdays(today, seed.submitOffset), '09:12', SAMPLE_TIME_ZONE),
      true,
    );
    const { id } = await submitSeed(sample, seed);

    for (const tier of TIERS) {
      const [decision, comment = null] = seed.decisions?.[tier] ?? [];
      if (!decision) continue;
      clock.setTime(clock.now().getTime() + 1.4 * HOUR_MS, true);
      const approver = await loadSampleActor(context, tier);
      await changeApplication(context, approver, id, {
        type: 'decide',
        actorId: approver.id,
        decision,
        comment,
      });
    }
  }
}
