import { getBareName } from '../../../print/region-titles';
import { formatLocalDate, formatTimestamp } from '../../../print/timestamps';
import type { DocumentOrigin, Issuer, Signer, VillageIdentity } from '../data/report-data';
import type { Column, PrintDocument, Signature } from './document';
import { listLetterheadLines } from './issuer-titles';

function createSignature(firstLine: string, { title, name, identifier }: Signer): Signature {
  return { lines: [firstLine, title], name, identifier };
}

/** What every printed document has: the paper, the letterhead and the signature block. */
export function createDocumentFrame({
  issuer,
  signers,
  createdAt,
}: DocumentOrigin): Pick<PrintDocument, 'paper' | 'createdAt' | 'letterhead' | 'signatures'> {
  const regionName = getBareName(issuer.type, issuer.name, issuer.terms);
  const dateLine = `${regionName}, ${formatLocalDate(createdAt, issuer.timezone)}`;
  return {
    paper: issuer.paper,
    createdAt,
    letterhead: {
      lines: listLetterheadLines(issuer),
      address: issuer.address,
      logoJpeg: issuer.logoJpeg,
    },
    signatures: {
      left: signers.secretary && createSignature('Mengetahui,', signers.head),
      right: createSignature(dateLine, signers.secretary ?? signers.head),
    },
  };
}

export function createFooter(
  { issuer, createdAt }: DocumentOrigin,
  edition: string,
): PrintDocument['footer'] {
  return {
    edition,
    timestamp: `Dibuat dengan Tapak pada ${formatTimestamp(createdAt, issuer.timezone)}`,
  };
}

/** The columns that say which village a worksheet's row is from. A village's own sheet has none. */
export function createVillageColumns({
  type,
  terms,
}: Issuer): Column<{ village: VillageIdentity }>[] {
  if (type === 'village') return [];
  return [
    { title: terms.village, type: 'text', width: 22, getValue: ({ village }) => village.name },
    {
      title: terms.subdistrict,
      type: 'text',
      width: 20,
      getValue: ({ village }) => village.subdistrictName,
    },
    {
      title: 'Kode Wilayah',
      type: 'identifier',
      width: 15,
      getValue: ({ village }) => village.code,
    },
  ];
}
