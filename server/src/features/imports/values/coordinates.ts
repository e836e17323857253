const NUMBER = String.raw`\d+(?:\.\d+)?(?:e[+-]\d+)?`;
// LU, LS, BT and BB are the Indonesian abbreviations of north, south, east and west.
const HEMISPHERE = 'lu|ls|bt|bb|[nsew]';
const DEGREES = new RegExp(
  `^(?<prefix>[+-]|${HEMISPHERE})? ?(?<degrees>${NUMBER})` +
    `(?: ?[°º˚](?: ?(?<minutes>${NUMBER}) ?['’′](?: ?(?<seconds>${NUMBER}) ?(?:["”″]|['’]{2})?)?)?)?` +
    ` ?(?<suffix>${HEMISPHERE})?$`,
);
const NEGATIVE_SIGNS = ['-', 's', 'ls', 'w', 'bb'];

/** Parses decimal degrees with a point or a comma, or degrees, minutes and seconds. */
export function parseDegrees(text: string): number | null {
  const match = DEGREES.exec(text.toLowerCase().replace(/[−–]/, '-').replace(',', '.'));
  if (!match?.groups) return null;
  const { prefix = '', suffix = '', degrees, minutes = 0, seconds = 0 } = match.groups;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return null;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = NEGATIVE_SIGNS.includes(prefix) || NEGATIVE_SIGNS.includes(suffix);
  return isNegative ? -magnitude : magnitude;
}

/** Splits a pair such as `-7.33, 112.08` or `-7,33 112,08`, as copied from a map. */
export function splitCoordinatePair(text: string): [lat: string, lng: string] | null {
  const bareText = text.replace(/^[([](.*)[)\]]$/, '$1');
  for (const separator of [/ ?[;/] ?/, /, /, /(?<=[ns]|lu) /i, / /, /,/]) {
    const [lat, lng, ...rest] = bareText.split(separator);
    if (lat && lng && rest.length === 0) return [lat, lng];
  }
  return null;
}
