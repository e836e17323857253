import type { FinalReport } from '@tapak/core/api/reports';
import type { LocalizedText } from '@tapak/core/language';

export type Verdict = FinalReport['status'] | 'unknown';

export const VERDICT_TEXTS: Record<Verdict, { title: LocalizedText; message: LocalizedText }> = {
  current: {
    title: { en: 'Genuine and current', id: 'Asli dan masih berlaku' },
    message: {
      en: 'This report was finalised in Tapak. Check that the details below match the paper in your hand.',
      id: 'Laporan ini disahkan di Tapak. Cocokkan data di bawah dengan dokumen yang Anda pegang.',
    },
  },
  reopened: {
    title: { en: 'Genuine, but reopened', id: 'Asli, tetapi dibuka kembali' },
    message: {
      en: 'This month is being corrected, so its figures may change. Wait for the next revision.',
      id: 'Rekap ini sedang diperbaiki, sehingga angkanya dapat berubah. Tunggu revisi berikutnya.',
    },
  },
  superseded: {
    title: { en: 'Genuine, but superseded', id: 'Asli, tetapi sudah digantikan' },
    message: {
      en: 'Revision {{latestRevision}} replaces this report. Ask for that revision before using any figure.',
      id: 'Revisi {{latestRevision}} menggantikan laporan ini. Mintalah revisi itu sebelum memakai angkanya.',
    },
  },
  unknown: {
    title: { en: 'Report not found', id: 'Laporan tidak ditemukan' },
    message: {
      en: 'This server issued no report with this code. Scan it again, or contact the office that gave it to you.',
      id: 'Server ini tidak pernah menerbitkan laporan dengan kode ini. Pindai ulang, atau hubungi kantor yang menyerahkannya.',
    },
  },
};

export const PAGE_TEXTS = {
  title: { en: 'Report check', id: 'Pemeriksaan laporan' },
  report: { en: 'Attendance recap', id: 'Rekap daftar hadir' },
  number: { en: 'Number', id: 'Nomor' },
  revision: { en: 'Revision', id: 'Revisi' },
  finalisedAt: { en: 'Finalised', id: 'Disahkan' },
  chainHead: {
    en: 'Record chain head, as in the footer',
    id: 'Ujung rantai catatan, seperti di kaki halaman',
  },
  pdfDigest: { en: 'SHA-256 of the PDF file', id: 'SHA-256 berkas PDF' },
  openOriginal: { en: 'Open the original', id: 'Buka dokumen aslinya' },
  signInHint: {
    en: 'Names and figures are shown only to signed-in staff of this region. Compare them there.',
    id: 'Nama dan angka hanya dapat dilihat petugas wilayah ini setelah masuk. Cocokkan angkanya di sana.',
  },
} satisfies Record<string, LocalizedText>;
