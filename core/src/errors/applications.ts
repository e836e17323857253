import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const applicationErrors = {
  leave_overlap: {
    status: 409,
    en: 'These dates overlap leave that is already pending or approved.',
    id: 'Tanggal ini bertumpang tindih dengan izin yang masih menunggu atau sudah disetujui.',
  },
  correction_exists: {
    status: 409,
    en: 'You have already asked for this correction.',
    id: 'Anda sudah mengajukan koreksi ini.',
  },
  invalid_attachment: {
    status: 400,
    en: '“{{fileName}}” is damaged or is not a JPEG, PNG or PDF file.',
    id: '“{{fileName}}” rusak atau bukan berkas JPEG, PNG, atau PDF.',
  },
  own_application: {
    status: 403,
    en: 'You cannot decide your own application.',
    id: 'Anda tidak dapat memutuskan pengajuan Anda sendiri.',
  },
  named_by_applicant: {
    status: 403,
    en: 'You cannot decide the application of the person who named you.',
    id: 'Anda tidak dapat memutuskan pengajuan orang yang menunjuk Anda.',
  },
  awaiting_secretary: {
    status: 403,
    en: 'The Secretary must decide this application first.',
    id: 'Pengajuan ini harus diputuskan sekretaris lebih dahulu.',
  },
  invalid_resume_date: {
    status: 422,
    en: 'Choose a date from today on that the leave still covers.',
    id: 'Pilih tanggal mulai hari ini yang masih termasuk masa izin.',
  },
  acting_term_overlap: {
    status: 409,
    en: 'This person already acts in that post on some of these dates.',
    id: 'Orang ini sudah ditunjuk untuk jabatan itu pada sebagian tanggal tersebut.',
  },
} as const satisfies ErrorDefinitions;

export const applicationFieldIssues = {
  certificate_required: {
    en: 'Sick leave longer than 1 day requires an attachment, such as a doctor’s certificate',
    id: 'Sakit lebih dari 1 hari wajib disertai lampiran, misalnya surat dokter',
  },
  future_correction: {
    en: 'Choose today or an earlier date',
    id: 'Pilih hari ini atau tanggal sebelumnya',
  },
  not_village_staff: {
    en: 'Choose an active official of this village',
    id: 'Pilih perangkat yang masih aktif di wilayah ini',
  },
  already_holder: {
    en: 'This person already holds that post',
    id: 'Orang ini sudah memegang jabatan itu',
  },
} as const satisfies FieldIssueTexts;
