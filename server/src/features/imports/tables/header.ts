import type { RegionTerms } from '@tapak/core/api/auth';
import { DITTO_MARK } from '../files/sheet';
import { listSubdistrictWords, listVillageWords } from '../values/region-words';
import { toMatchKey } from '../values/text';
import { findMissingField, type Column, type ColumnIndexes, type TableLayout } from './layout';

export interface Header<Field extends string> {
  indexes: ColumnIndexes<Field>;
  /** 2 where a second row divides titles, as "Nomor" and "Tanggal" divide "SK Pengangkatan". */
  rowCount: number;
  width: number;
  ignoredTitles: string[];
  duplicateTitle?: string;
}

export type HeaderParser<Field extends string> = (
  cells: string[],
  nextCells?: string[],
) => Header<Field> | null;

interface TitleMatch<Field> {
  field: Field;
  rank: number;
}

const PATTERN_RANK = Number.MAX_SAFE_INTEGER;
const SEQUENCE_TITLE = /^((no|nomor)(urut)?|number|)$/;
// Under this title, "Desa" is where a person lives, not where they serve.
const HOME_ADDRESS_TITLE = /^(alamat(?! kantor)|domisili|tempat tinggal|address)/i;

/** Whether a title spans two columns that each have a cell below. */
function hasSpanningTitle(cells: string[], nextCells: string[]): boolean {
  return cells.some(
    (title, index) => title && !cells[index + 1] && nextCells[index] && nextCells[index + 1],
  );
}

export function createHeaderParser<Field extends string>(
  layout: TableLayout<Field>,
  terms: RegionTerms,
): HeaderParser<Field> {
  const matchesByKey = new Map<string, TitleMatch<Field>>();
  const columns = Object.entries(layout.columns) as [Field, Column][];
  const patternColumns = columns.filter(([, column]) => column.keyPattern);
  for (const [field, column] of columns) {
    [column.id, column.en, ...column.aliases].map(toMatchKey).forEach((key, rank) => {
      const localKeys = [
        ...listVillageWords(terms).map((word) => key.replace('desa', word)),
        ...listSubdistrictWords(terms).map((word) => key.replace('kecamatan', word)),
      ].map(toMatchKey);
      for (const localKey of localKeys) {
        if (!matchesByKey.has(localKey)) matchesByKey.set(localKey, { field, rank });
      }
    });
  }

  function matchTitle(title: string): TitleMatch<Field> | undefined {
    const bareTitle = title.replace(/[([][^([]*[)\]]/g, '');
    const key = toMatchKey(title);
    const match = matchesByKey.get(key);
    if (match) return match;
    if (bareTitle !== title) return matchTitle(bareTitle);
    const [field] = patternColumns.find(([, column]) => column.keyPattern?.test(key)) ?? [];
    return field && { field, rank: PATTERN_RANK };
  }

  function matchTitles(titles: string[], rowCount: number): Header<Field> {
    const header: Header<Field> = {
      indexes: new Map(),
      rowCount,
      width: titles.length,
      ignoredTitles: [],
    };
    const bestRanks = new Map<Field, number>();
    titles.forEach((title, index) => {
      const match = matchTitle(title);
      if (!match) return;
      const bestRank = bestRanks.get(match.field) ?? Infinity;
      if (match.rank === bestRank) header.duplicateTitle = title;
      if (match.rank >= bestRank) return;
      bestRanks.set(match.field, match.rank);
      header.indexes.set(match.field, index);
    });
    const usedIndexes = [...header.indexes.values()];
    header.ignoredTitles = titles.filter(
      (title, index) => !usedIndexes.includes(index) && !SEQUENCE_TITLE.test(toMatchKey(title)),
    );
    return header;
  }

  function combineTitles(cells: string[], subtitles: string[]): string[] {
    return subtitles.map((subtitle, index) => {
      if (subtitle === '' || subtitle === DITTO_MARK) return cells[index] ?? '';
      const groupTitle = cells.slice(0, index + 1).findLast((cell) => cell !== '') ?? '';
      const fullTitle = `${groupTitle} ${subtitle}`;
      if (HOME_ADDRESS_TITLE.test(groupTitle)) return fullTitle;
      return [`${subtitle} ${groupTitle}`, fullTitle, subtitle].find(matchTitle) ?? fullTitle;
    });
  }

  return (cells, nextCells = []) => {
    if (!cells.some(matchTitle)) return null;
    const header = matchTitles(cells, 1);
    const twoRowHeader = matchTitles(combineTitles(cells, nextCells), 2);
    // Under a real two-row header, an undivided title has nothing below it.
    const hasUndividedTitle = cells.some(
      (cell, index) => matchTitle(cell) && ['', DITTO_MARK].includes(nextCells[index] ?? ''),
    );
    const addsField = twoRowHeader.indexes.size > header.indexes.size;
    const dividesOptionalTitle =
      hasSpanningTitle(cells, nextCells) &&
      !findMissingField(layout, (field) => twoRowHeader.indexes.has(field));
    return hasUndividedTitle && (addsField || dividesOptionalTitle) ? twoRowHeader : header;
  };
}
