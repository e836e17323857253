import type { RegionTerms } from '@tapak/core/api/auth';
import type { RowLocation } from '@tapak/core/api/imports';
import { listSubdistrictWords, listVillageWords, URBAN_WARD_NAME } from '../values/region-words';

/** What the title rows above a data row say about it. */
export interface Heading {
  /** The row that names the village, or row 0 of the sheet. */
  location: RowLocation;
  sheetName: string | null;
  /** Each reading of the name, the longest first: "Desa Kampung Baru" can also mean "Baru". */
  villageNames: string[];
  villageCode?: string;
  subdistrictName?: string;
  year?: string;
}

export type HeadingParser = (heading: Heading, text: string, location: RowLocation) => Heading;

const VILLAGE_CODE = /\b(\d\d\.\d\d\.\d\d\.\d{4}|[1-9]\d{5}[1-3]\d{3})\b/;
const YEAR = /(?<![\d./-])20\d\d(?![\d./-])/g;
// The year of a decree's number or of a full date is not the year of the list.
const DECREE_REFERENCE = /\b\d+ tahun 20\d\d|\b\d{1,2} \p{L}+ 20\d\d/giu;
const STREET_ADDRESS = /^(jl|jln|jalan|alamat|sekretariat)\b/i;
const OTHER_KEYWORDS =
  'kabupaten|kab|provinsi|regency|tahun|bulan|periode|per|kode|code|se|di|yang|aktif|lainnya';

/** In a letterhead, a later line such as "Buku Aparat Desa Terbaru" does not replace the village. */
export function mergeTitles(earlier: Heading, later: Heading): Heading {
  return {
    ...later,
    villageNames: [...new Set([...earlier.villageNames, ...later.villageNames])],
    villageCode: later.villageCode ?? earlier.villageCode,
  };
}

/** Returns a function that gives `heading` as amended by one more title row. */
export function createHeadingParser(terms: RegionTerms): HeadingParser {
  const villageWords = listVillageWords(terms).join('|');
  const subdistrictWords = listSubdistrictWords(terms).join('|');
  const nameEnd = new RegExp(
    `\\b(${subdistrictWords}|${OTHER_KEYWORDS})\\b|^,|[(|]| [-–] |\\d{4}|\\d\\d\\.\\d\\d`,
    'i',
  );

  function findNames(text: string, words: string): string[] {
    return [...text.matchAll(new RegExp(`\\b(${words})\\b( ?/ ?kelurahan)?`, 'gi'))]
      .map((match) => text.slice(match.index + match[0].length).split(nameEnd)[0] ?? '')
      .map((name) => name.replace(/^[ .:…_]+|[ .:…_,/-]+$/g, ''))
      .filter((name) => name !== '' && !/^(dan|and|&) /i.test(name));
  }

  return (heading, titleText, location) => {
    if (STREET_ADDRESS.test(titleText)) return heading;
    const text = titleText.replace(/sub[- ]district/i, 'subdistrict');
    const villageNames = URBAN_WARD_NAME.test(text) ? [text] : findNames(text, villageWords);
    const villageCode = VILLAGE_CODE.exec(text)?.[0];
    const years = text.replace(DECREE_REFERENCE, '').match(YEAR) ?? [];
    const amended: Heading = {
      ...heading,
      subdistrictName: findNames(text, subdistrictWords)[0] ?? heading.subdistrictName,
      year: years.length === 1 ? years[0] : heading.year,
    };
    if (villageNames.length > 0) return { ...amended, location, villageNames, villageCode };
    return villageCode ? { ...amended, location, villageCode } : amended;
  };
}
