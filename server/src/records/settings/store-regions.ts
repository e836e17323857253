import type { Region } from '@tapak/core/api/regions';
import type { Transaction } from '../../context';

type LetterheadField = 'address' | 'signerName' | 'signerTitle' | 'signerNip';

export type RegionRow = Pick<Region, 'id' | 'type' | 'name' | 'code' | 'parentId'> &
  Partial<Pick<Region, LetterheadField>>;

/** One statement, so `regions` may hold a sub-district together with its villages. */
export async function insertRegions(
  tx: Transaction,
  regencyId: string,
  regions: RegionRow[],
): Promise<void> {
  await tx.query(
    `INSERT INTO regions (id, type, name, code, parent_id, address, signer_name, signer_title,
       signer_nip, regency_id, created_at)
     SELECT r.*, $2, $3
     FROM json_to_recordset($1) AS r(id uuid, type region_type, name text, code text,
       "parentId" uuid, address text, "signerName" text, "signerTitle" text, "signerNip" text)`,
    [JSON.stringify(regions), regencyId, tx.now()],
  );
}

export async function updateRegionIdentities(
  tx: Transaction,
  regions: Pick<Region, 'id' | 'name' | 'code'>[],
): Promise<void> {
  await tx.query(
    `UPDATE regions r SET name = changed.name, code = changed.code
     FROM json_to_recordset($1) AS changed(id uuid, name text, code text) WHERE r.id = changed.id`,
    [JSON.stringify(regions)],
  );
}
