import type { Tier } from '@tapak/core/rules/scope';
import sharp from 'sharp';
import { queryOne, type Queryable } from '../../../db/database';
import { readMediaBytes } from '../../../records/media';
import { getHeadTitle } from '../documents/region-titles';
import type { DocumentOrigin, Issuer, Signer, Signers } from './report-data';

interface PostOccupant {
  userId: string;
  tier: Tier;
  isActing: boolean;
  fullName: string;
  nip: string | null;
  nipd: string | null;
}

// About 320 dpi at the size that the letterhead prints it.
const LOGO_SIZE_PX = 240;
// Media never change, and a regency replaces its logo a few times at most.
const logoJpegsByKey = new Map<string, Buffer>();

const FIND_ISSUER = {
  name: 'find-report-issuer',
  text: `SELECT r.id, r.type, r.name, r.code, r.address, r.timezone, r.signer_name, r.signer_title,
      r.signer_nip, subdistrict.name AS subdistrict_name, regency.name AS regency_name,
      s.letterhead, s.agency_name, s.paper, s.terms, s.logo_key
    FROM zoned_regions r
    JOIN regions regency ON regency.id = r.regency_id
    JOIN regency_settings s ON s.regency_id = r.regency_id
    LEFT JOIN regions subdistrict ON subdistrict.id = r.subdistrict_id
    WHERE r.id = $1`,
};

const LIST_POST_OCCUPANTS = {
  name: 'list-post-occupants',
  text: `SELECT p.user_id, post.tier, post.is_acting, u.full_name, record.nip, record.nipd
    FROM postings_at($2) p
    JOIN users u ON u.id = p.user_id
    JOIN personnel_records record ON record.user_id = p.user_id
    CROSS JOIN LATERAL (
      SELECT p.role::text AS tier, false AS is_acting WHERE p.role <> 'official'
      UNION ALL
      SELECT a.tier::text, true FROM acting_approvers_at($2) a
      WHERE a.village_id = $1 AND a.user_id = p.user_id
    ) post
    WHERE p.village_id = $1 AND (p.access_ends_at IS NULL OR p.access_ends_at > $2)
    ORDER BY post.is_acting, u.full_name`,
};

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
function selectSigner(occupants: PostOccupant[], title: string, authorId: string): Signer {
  const occupant = occupants.find(({ userId }) => userId === authorId) ?? occupants[0];
  if (!occupant) return { title, name: null, identifier: null };

  const isVacant = occupants.every(({ isActing }) => isActing);
  const actingTitle = `${isVacant ? 'Plt.' : 'Plh.'} ${title}`;
  return {
    title: occupant.isActing ? actingTitle : title,
    name: occupant.fullName,
    identifier: formatIdentifier(occupant.nip, occupant.nipd),
  };
}

async function loadSigners(
  db: Queryable,
  issuer: Issuer,
  authorId: string,
  now: Date,
): Promise<Signers> {
  const headTitle = getHeadTitle(issuer);
  if (issuer.type !== 'village') {
    const identifier = formatIdentifier(issuer.signerNip);
    return {
      head: { title: issuer.signerTitle ?? headTitle, name: issuer.signerName, identifier },
      secretary: null,
    };
  }
  const occupants = await db.query<PostOccupant>(LIST_POST_OCCUPANTS, [issuer.id, now]);
  const filterByTier = (tier: Tier): PostOccupant[] =>
    occupants.filter((occupant) => occupant.tier === tier);
  return {
    head: selectSigner(filterByTier('head'), headTitle, authorId),
    secretary: selectSigner(filterByTier('secretary'), issuer.terms.secretary, authorId),
  };
}

export async function loadDocumentOrigin(
  db: Queryable,
  regionId: string,
  authorId: string,
  now: Date,
): Promise<DocumentOrigin> {
  const issuer = await loadIssuer(db, regionId);
  return { issuer, signers: await loadSigners(db, issuer, authorId, now), createdAt: now };
}
