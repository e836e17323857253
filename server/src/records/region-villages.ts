import type { RegionType } from '@tapak/core/rules/scope';

export interface RegionKey {
  id: string;
  type: RegionType;
}

/**
 * SQL for the villages of the region whose id is `$1`. Each type of region gets a text of its own,
 * so that a prepared statement never serves one village with a regency's plan.
 */
export function createVillagesSql({ type }: RegionKey): string {
  return `villages_in($1, '${type}')`;
}
