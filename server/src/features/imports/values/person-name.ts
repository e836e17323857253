import { toMatchKey } from './text';

// "M." and "R." are not titles here: they abbreviate names such as Muhammad.
const LEADING_TITLES =
  /^((h|hj|haji|hajjah|k\.? ?h|drs|dra|dr|drg|drh|ir|prof|tgk|ust|pdt|bpk|bapak|ibu|sdr|sdri|ny)(\. ?| ))+/i;
// Matches a degree written with no comma before it. Its dot is required, so "Sag" stays a name.
const TRAILING_DEGREES =
  /([ .]+([sm]\. ?(sos|pd|ag|kom|ip|ap|si|st|kep|km|hut|pt|psi|e|h|m|p|t)(\.? ?(i|sd))?|a\. ?m[ad](\.? ?(keb|kep|kom|pd))?|se|sh|st|sp|mm|spd|amd)\.?)+$/i;
const DEGREE = /\.|^\p{L}{1,4}$/u;

/** A comparison key without titles: `H. Budi Santoso, S.Sos.` matches `BUDI SANTOSO`. */
export function toPersonKey(fullName: string): string {
  const [name = '', ...suffixes] = fullName.split(/ ?, ?/);
  const nameParts = [name, ...suffixes.filter((suffix) => !DEGREE.test(suffix))];
  const bareName = nameParts.join(' ').replace(LEADING_TITLES, '').replace(TRAILING_DEGREES, '');
  return toMatchKey(bareName) || toMatchKey(fullName);
}
