import type { ExportFormat } from '@tapak/core/api/reports';
import { countFinalVillages, isRegionFinal } from '@tapak/core/rules/report-state';
import type { IsoMonth } from '@tapak/core/time';
import { formatMonth } from '../../../date-format';
import { createFileName } from '../../../print/file-name';
import { getRegionTitle } from '../../../print/region-titles';
import type { Issuer, RecapData, VillageContent } from '../data/report-data';
import type { PrintDocument } from './document';
import { createFooter } from './document-frame';
import { getIssuerTitle } from './issuer-titles';

type VillageEdition = Pick<VillageContent, 'state' | 'revision'>;

/** `RDH/35.24.01.2001/02/2027`. A region with no code is identified by the start of its id. */
export function getReportNumber({ id, code }: Issuer, month: IsoMonth): string {
  return ['RDH', code ?? id.slice(0, 8).toUpperCase(), month.slice(5), month.slice(0, 4)].join('/');
}

/** A region's revision is the sum of its villages', so it rises whenever a signed figure changes. */
function sumRevisions(villages: VillageEdition[]): number {
  return villages.reduce((total, village) => total + (village.revision ?? 0), 0);
}

/** `DRAF`, `REVISI 1`, or null for a first final report. */
export function getStamp(villages: VillageEdition[]): string | null {
  if (!isRegionFinal(countFinalVillages(villages))) return 'DRAF';
  const revision = sumRevisions(villages);
  return revision > 0 ? `REVISI ${revision}` : null;
}

export function getRecapFileName(
  issuer: Issuer,
  month: IsoMonth,
  stamp: string | null,
  format: ExportFormat,
): string {
  const region = getRegionTitle(issuer.type, issuer.name, issuer.terms);
  return createFileName(['Rekap', region, formatMonth(month, 'id'), stamp ?? ''], format);
}

/** The texts that say which report a file is, in both formats. */
export function createRecapIdentity(
  data: RecapData,
): Pick<PrintDocument, 'title' | 'subject' | 'stamp' | 'footer'> {
  const { issuer, month, villages } = data;
  const isFinal = isRegionFinal(countFinalVillages(villages));
  const finalEdition = `Nomor ${getReportNumber(issuer, month)} · Revisi ${sumRevisions(villages)}`;
  return {
    title:
      `Rekapitulasi Daftar Hadir ${issuer.terms.head} dan Perangkat ${issuer.terms.village}`.toUpperCase(),
    subject: `${getIssuerTitle(issuer)} · ${formatMonth(month, 'id')}`,
    stamp: getStamp(villages),
    footer: createFooter(data, isFinal ? finalEdition : 'DRAF · belum disahkan'),
  };
}
