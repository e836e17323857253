import type { Coordinates } from './rules/geofence';

// 6 decimals of a degree are about 11 cm.
const COORDINATE_DECIMALS = 6;
const INDONESIA_BOUNDS = { south: -11.2, north: 6.2, west: 94.7, east: 141.1 };

// In order of preference, since a comma is also a decimal mark and a space can follow the degrees.
const PAIR_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/, // The marked point of a Google Maps URL.
  /^https?:.*?[@=/](-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i, // Its query or the center of its view.
  /^([^;/]+)[;/]([^;/]+)$/, // -7,33;112,08
  /^(.+), (.+)$/, // -7,33, 112,08
  /^(\d.*?(?:[ns]|lu)),?(.+)$/i, // 7° 20' S 112° 5' E
  /^([^,]+),([^,.]+\.[^,]+)$/, // -7.33,112.08
  /^(\S+) (\S+)$/, // -7,33 112,08
];

const NUMBER = String.raw`\d+(?:\.\d+)?(?:e[+-]\d+)?`;
// LU, LS, BT and BB are the Indonesian abbreviations of north, south, east and west.
const HEMISPHERE = 'lu|ls|bt|bb|[nsew]';
const ANGLE = new RegExp(
  `^([+-]|${HEMISPHERE})? ?(${NUMBER})` +
    `(?: ?[°º˚](?: ?(${NUMBER}) ?['’′](?: ?(${NUMBER}) ?(?:["”″]|['’]{2})?)?)?)?` +
    ` ?(${HEMISPHERE})?$`,
);
const NEGATIVE_SIGNS = ['-', 's', 'ls', 'w', 'bb'];

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** Parses decimal degrees with a point or a comma, or degrees, minutes and seconds. */
export function parseDegrees(text: string): number | null {
  const match = ANGLE.exec(text.toLowerCase().replace(/[−–]/, '-').replace(',', '.'));
  if (!match) return null;

  const [, prefix = '', degrees, minutes = 0, seconds = 0, suffix = ''] = match;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return null;
  const magnitude = minutes
    ? roundDegrees(Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600)
    : Number(degrees);
  const isNegative = NEGATIVE_SIGNS.includes(prefix) || NEGATIVE_SIGNS.includes(suffix);
  return isNegative ? -magnitude : magnitude;
}

/** The two parts of a coordinate pair or of a Google Maps URL, each for `parseDegrees`. */
export function splitCoordinatePair(text: string): [lat: string, lng: string] | null {
  const bareText = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^[([](.*)[)\]]$/, '$1');
  const [, lat, lng] = PAIR_PATTERNS.map((pattern) => pattern.exec(bareText)).find(Boolean) ?? [];
  return lat && lng ? [lat.trim(), lng.trim()] : null;
}

/** Reads latitude, then longitude. */
export function parseCoordinateText(text: string): Coordinates | null {
  const [lat = null, lng = null] = splitCoordinatePair(text)?.map(parseDegrees) ?? [];
  return lat === null || lng === null ? null : { lat, lng };
}

export function formatCoordinateText({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}

/** Catches swapped coordinates, and a missing minus sign on most of Java, Bali and Nusa Tenggara. */
export function isWithinIndonesia({ lat, lng }: Coordinates): boolean {
  const { south, north, west, east } = INDONESIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
