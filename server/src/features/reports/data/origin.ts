import type { Tier } from '@tapak/core/rules/scope';
import sharp from 'sharp';
import { prepareStatement, queryOne, type Queryable } from '../../../db/database';
import { listApprovers, type VillageApprover } from '../../../records/approvers';
import { readMediaBytes } from '../../../records/media';
import { readPersonnelRecord } from '../../../records/personnel';
import { getHeadTitle } from '../documents/issuer-titles';
import type { DocumentOrigin, Issuer, Signer, Signers } from './report-data';

// About 320 dpi at the size that the letterhead prints it.
const LOGO_SIZE_PX = 240;
// Media never change, and a regency replaces its logo a few times at most.
const logoJpegsByKey = new Map<string, Buffer>();

const FIND_ISSUER = prepareStatement(`
  SELECT r.id, r.type, r.name, r.code, r.address, r.timezone, r.signer_name, r.signer_title,
    r.signer_nip, subdistrict.name AS subdistrict_name, regency.name AS regency_name,
    s.letterhead, s.agency_name, s.paper, s.terms, s.logo_key
  FROM zoned_regions r
  JOIN regions regency ON regency.id = r.regency_id
  JOIN regency_settings s ON s.regency_id = r.regency_id
  LEFT JOIN regions subdistrict ON subdistrict.id = r.subdistrict_id
  WHERE r.id = $1`);

/** pdfkit embeds a JPEG as it is, whereas it decodes a transparent PNG for every document. */
async function loadLogoJpeg(db: Queryable, key: string): Promise<Buffer> {
  const cachedJpeg = logoJpegsByKey.get(key);
  if (cachedJpeg) return cachedJpeg;
  const jpeg = await sharp(await readMediaBytes(db, key))
    .resize(LOGO_SIZE_PX, LOGO_SIZE_PX, { fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
  logoJpegsByKey.set(key, jpeg);
  return jpeg;
}

async function loadIssuer(db: Queryable, regionId: string): Promise<Issuer> {
  const { logoKey, ...issuer } = await queryOne<
    Omit<Issuer, 'logoJpeg'> & { logoKey: string | null }
  >(db, FIND_ISSUER, [regionId]);
  return { ...issuer, logoJpeg: logoKey ? await loadLogoJpeg(db, logoKey) : null };
}

function formatIdentifier(nip: string | null, nipd: string | null = null): string | null {
  if (nip) return `NIP. ${nip}`;
  return nipd ? `NIPD. ${nipd}` : null;
}

/** The author signs for a post that they hold or act in. Otherwise its holder comes first. */
async function loadPostSigner(
  db: Queryable,
  occupants: VillageApprover[],
  title: string,
  authorId: string,
): Promise<Signer> {
  const occupant = occupants.find(({ userId }) => userId === authorId) ?? occupants[0];
  if (!occupant) return { title, name: null, identifier: null };

  const isVacant = occupants.every(({ namedBy }) => namedBy !== null);
  const actingTitle = `${isVacant ? 'Plt.' : 'Plh.'} ${title}`;
  const { nip, nipd } = await readPersonnelRecord(db, occupant.userId);
  return {
    title: occupant.namedBy === null ? title : actingTitle,
    name: occupant.fullName,
    identifier: formatIdentifier(nip, nipd),
  };
}

async function loadSigners(
  db: Queryable,
  issuer: Issuer,
  approvers: VillageApprover[],
  authorId: string,
): Promise<Signers> {
  const headTitle = getHeadTitle(issuer);
  if (issuer.type !== 'village') {
    const identifier = formatIdentifier(issuer.signerNip);
    return {
      head: { title: issuer.signerTitle ?? headTitle, name: issuer.signerName, identifier },
      secretary: null,
    };
  }
  const filterByTier = (tier: Tier): VillageApprover[] =>
    approvers.filter((approver) => approver.tier === tier);
  const [head, secretary] = await Promise.all([
    loadPostSigner(db, filterByTier('head'), headTitle, authorId),
    loadPostSigner(db, filterByTier('secretary'), issuer.terms.secretary, authorId),
  ]);
  return { head, secretary };
}

export async function loadDocumentOrigin(
  db: Queryable,
  regionId: string,
  authorId: string,
  now: Date,
): Promise<DocumentOrigin> {
  const [issuer, approvers] = await Promise.all([
    loadIssuer(db, regionId),
    listApprovers(db, [regionId], now),
  ]);
  return { issuer, signers: await loadSigners(db, issuer, approvers, authorId), createdAt: now };
}
