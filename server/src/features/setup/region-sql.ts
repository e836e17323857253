// Fragments for a table of settings that has the alias `setting` and a `region_id` column.

/** The fields of `regionReferenceSchema`. */
export const REGION_REFERENCE_COLUMNS = `setting.region_id, region.type AS region_type,
  region.name AS region_name, parent.name AS region_parent_name`;

/** Keeps the rows of the regency whose id is the parameter $1. */
export const REGENCY_JOIN = `JOIN regions region ON region.id = setting.region_id AND region.regency_id = $1
  LEFT JOIN regions parent ON parent.id = region.parent_id`;
