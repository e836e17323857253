// Each argument is SQL written in this codebase, never request input.

/** A timestamp inside a JSON value, in the format of `Date.prototype.toISOString`. */
export function toIsoSql(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A timestamp as milliseconds since the Unix epoch. `extract` would use slow `numeric` values. */
export function toInstantSql(column: string): string {
  return `(date_part('epoch', ${column}) * 1000)::bigint`;
}

/** `alias.first, alias.second, …` */
export function qualifyColumns(alias: string, columns: readonly string[]): string {
  return columns.map((column) => `${alias}.${column}`).join(', ');
}

/**
 * A `uuid[]` parameter whose length the planner cannot see. PostgreSQL then keeps one plan for a
 * prepared statement, instead of planning it again at every call with a single id.
 */
export function toOpaqueIdsSql(parameter: string): string {
  return `(SELECT ${parameter}::uuid[])::uuid[]`;
}
