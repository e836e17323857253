import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

/**
 * Reads values in the form that the API returns them: a date as `YYYY-MM-DD`, a timestamp as an
 * ISO 8601 string in UTC, and bigint and numeric as numbers.
 */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, (text: string) => text);
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
