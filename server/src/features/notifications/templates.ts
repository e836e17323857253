import type { NotificationKind } from '@tapak/core/api/notifications';
import type { Language, LocalizedText } from '@tapak/core/language';
import type { ApplicationKind } from '@tapak/core/rules/application-state';

export interface NotificationText {
  title: string;
  body: string;
}

export const APPLICATION_NAMES: Record<ApplicationKind, LocalizedText> = {
  leave: { en: 'leave application', id: 'izin' },
  correction: { en: 'correction', id: 'koreksi kehadiran' },
};

export const NOTIFICATION_TEMPLATES: Record<
  NotificationKind,
  Record<Language, NotificationText>
> = {
  application_waiting: {
    en: {
      title: 'New application',
      body: '{{applicantName}} sent a {{application}} for {{dates}}.',
    },
    id: {
      title: 'Pengajuan baru',
      body: '{{applicantName}} mengajukan {{application}} untuk {{dates}}.',
    },
  },
  approver_needed: {
    en: {
      title: 'An approver is needed',
      body: 'Nobody can decide the {{application}} of {{applicantName}} for {{dates}}. Name an acting approver.',
    },
    id: {
      title: 'Perlu pejabat pengganti',
      body: 'Tidak ada yang dapat memutuskan pengajuan {{application}} {{applicantName}} untuk {{dates}}. Tunjuk Plh. atau Plt.',
    },
  },
  application_first_approved: {
    en: {
      title: 'Approved by the Secretary',
      body: 'Your {{application}} for {{dates}} now waits for the Head.',
    },
    id: {
      title: 'Disetujui {{secretary}}',
      body: 'Pengajuan {{application}} Anda untuk {{dates}} kini menunggu {{head}}.',
    },
  },
  application_rerouted: {
    en: {
      title: 'Sent to another approver',
      body: 'The village’s posts have changed, so your {{application}} for {{dates}} has a new approver.',
    },
    id: {
      title: 'Pengajuan dialihkan',
      body: 'Ada perubahan jabatan, sehingga pengajuan {{application}} Anda untuk {{dates}} diputuskan pejabat lain.',
    },
  },
  application_approved: {
    en: { title: 'Application approved', body: 'Your {{application}} for {{dates}} is approved.' },
    id: {
      title: 'Pengajuan disetujui',
      body: 'Pengajuan {{application}} Anda untuk {{dates}} telah disetujui.',
    },
  },
  application_rejected: {
    en: {
      title: 'Application rejected',
      body: 'Your {{application}} for {{dates}} was rejected. Open it to read why.',
    },
    id: {
      title: 'Pengajuan ditolak',
      body: 'Pengajuan {{application}} Anda untuk {{dates}} ditolak. Buka untuk membaca alasannya.',
    },
  },
  application_cancelled: {
    en: {
      title: 'Application cancelled',
      body: 'Your {{application}} for {{dates}} is cancelled.',
    },
    id: {
      title: 'Pengajuan dibatalkan',
      body: 'Pengajuan {{application}} Anda untuk {{dates}} telah dibatalkan.',
    },
  },
  leave_ended_early: {
    en: {
      title: 'Leave ended early',
      body: 'Your leave for {{dates}} was shortened. From {{resumesOn}}, tap in on work days again.',
    },
    id: {
      title: 'Izin diakhiri lebih awal',
      body: 'Izin Anda untuk {{dates}} dipersingkat. Mulai {{resumesOn}}, Anda wajib absen lagi pada hari kerja.',
    },
  },
  acting_term_created: {
    en: {
      title: 'You are an acting approver',
      body: 'You decide applications for the {{post}} on {{dates}}.',
    },
    id: {
      title: 'Anda ditunjuk sebagai pengganti',
      body: 'Anda memutuskan pengajuan mewakili {{post}} pada {{dates}}.',
    },
  },
  absence: {
    en: {
      title: 'Marked absent',
      body: 'No attendance was recorded on {{date}}. If you were at work, ask for a correction.',
    },
    id: {
      title: 'Tercatat tanpa keterangan',
      body: 'Tidak ada kehadiran pada {{date}}. Jika Anda bekerja, ajukan koreksi.',
    },
  },
  missing_out_tap: {
    en: {
      title: 'No out-tap',
      body: 'You did not tap out on {{date}}, which counts as leaving early.',
    },
    id: {
      title: 'Tidak absen pulang',
      body: 'Anda tidak absen pulang pada {{date}}, sehingga terhitung pulang cepat.',
    },
  },
  tap_disallowed: {
    en: {
      title: 'A tap was disallowed',
      body: 'Your tap on {{date}} no longer counts. Open the day to read why.',
    },
    id: {
      title: 'Absen tidak diakui',
      body: 'Absen Anda pada {{date}} tidak lagi dihitung. Buka untuk membaca alasannya.',
    },
  },
  tap_restored: {
    en: { title: 'A tap was restored', body: 'Your tap on {{date}} counts again.' },
    id: { title: 'Absen diakui kembali', body: 'Absen Anda pada {{date}} kembali dihitung.' },
  },
  pin_proposed: {
    en: {
      title: 'Office pin proposed',
      body: '{{villageName}} has proposed an office pin for you to check.',
    },
    id: {
      title: 'Usulan titik kantor',
      body: '{{village}} {{villageName}} mengusulkan titik kantor untuk Anda periksa.',
    },
  },
  pin_approved: {
    en: {
      title: 'Office pin approved',
      body: 'Taps in {{villageName}} are now measured from the proposed pin.',
    },
    id: {
      title: 'Titik kantor disetujui',
      body: 'Jarak absen di {{village}} {{villageName}} kini diukur dari titik yang diusulkan.',
    },
  },
  pin_rejected: {
    en: {
      title: 'Office pin rejected',
      body: 'The pin proposed for {{villageName}} was rejected. You can propose another.',
    },
    id: {
      title: 'Titik kantor ditolak',
      body: 'Usulan titik kantor {{village}} {{villageName}} ditolak. Anda dapat mengusulkan lagi.',
    },
  },
  month_reopened: {
    en: {
      title: 'Report reopened',
      body: 'The report for {{month}} is a draft again and needs to be finalised once more.',
    },
    id: {
      title: 'Laporan dibuka kembali',
      body: 'Laporan {{month}} kembali menjadi draf dan perlu disahkan lagi.',
    },
  },
};
