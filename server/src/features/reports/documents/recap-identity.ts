import type { ExportFormat } from '@tapak/core/api/reports';
import { countFinalVillages, isRegionFinal } from '@tapak/core/rules/report-state';
import type { IsoMonth } from '@tapak/core/time';
import type { Issuer, RecapData } from '../data/report-data';
import type { PrintDocument } from './document';
import { createFileName, formatMonth, formatTimestamp } from './format';
import { getIssuerTitle, getRegionTitle } from './region-titles';

/** `RDH/35.24.01.2001/02/2027`. A region with no code is identified by the start of its id. */
export function getReportNumber({ id, code }: Issuer, month: IsoMonth): string {
  return ['RDH', code ?? id.slice(0, 8).toUpperCase(), month.slice(5), month.slice(0, 4)].join('/');
}

/** `DRAF`, `REVISI 1`, or null for a first final report. */
export function getStamp(isFinal: boolean, revision = 0): string | null {
  if (!isFinal) return 'DRAF';
  return revision > 0 ? `REVISI ${revision}` : null;
}

export function getRecapFileName(
  issuer: Issuer,
  month: IsoMonth,
  stamp: string | null,
  format: ExportFormat,
): string {
  const region = getRegionTitle(issuer.type, issuer.name, issuer.terms);
  return createFileName(['Rekap', region, formatMonth(month), stamp ?? ''], format);
}

/** The texts that say which report a file is, in both formats. */
export function createRecapIdentity(
  data: RecapData,
): Pick<PrintDocument, 'title' | 'subject' | 'stamp' | 'footer'> {
  const { issuer, month } = data;
  const isFinal = isRegionFinal(countFinalVillages(data.villages));
  const revision = data.revisionDetails?.revision ?? 0;
  const number = `Nomor ${getReportNumber(issuer, month)}`;
  const finalEdition = issuer.type === 'village' ? `${number} · Revisi ${revision}` : number;
  return {
    title:
      `Rekapitulasi Daftar Hadir ${issuer.terms.head} dan Perangkat ${issuer.terms.village}`.toUpperCase(),
    subject: `${getIssuerTitle(issuer)} · ${formatMonth(month)}`,
    stamp: getStamp(isFinal, revision),
    footer: {
      edition: isFinal ? finalEdition : 'DRAF · belum disahkan',
      timestamp: `Dibuat dengan Tapak pada ${formatTimestamp(data.createdAt, issuer.timezone)}`,
    },
  };
}
