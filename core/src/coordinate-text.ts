import type { Coordinates } from './rules/geofence';

// 6 decimals of a degree are about 11 cm.
const COORDINATE_DECIMALS = 6;
const INDONESIA_BOUNDS = { south: -11.2, north: 6.2, west: 94.7, east: 141.1 };

// In a Google Maps address, `!3d…!4d…` is the marked point and `@…` only the center of the view.
const DECIMAL_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /^https?:.*?[@=/](-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i,
  /^\(?(-?\d+,\d+)[\s,;]+(-?\d+,\d+)\)?$/,
  /^\(?(-?\d+(?:\.\d+)?)[\s,;]+(-?\d+\.\d+)\)?$/,
  /^(-?\d+(?:\.\d+)?)[,;]?\s+(-?\d+)$/,
];
const ANGLE = String.raw`(\d+)\s*°\s*([0-5]?\d)\s*['′’]\s*([0-5]?\d(?:[.,]\d+)?)\s*(?:["″”]|'')\s*`;
// LU, LS and BT are Indonesian for north, south and east.
const DMS_PATTERN = new RegExp(String.raw`^${ANGLE}(N|S|LU|LS)[\s,;]*${ANGLE}(?:E|BT)$`, 'i');

function parseDecimal(text: string | undefined): number {
  return Number(text?.replace(',', '.'));
}

function toDegrees([degrees, minutes, seconds]: string[]): number {
  return parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

function parseDmsCoordinates(text: string): Coordinates | null {
  const match = DMS_PATTERN.exec(text);
  if (!match) return null;
  const isSouth = match[4]?.toUpperCase().endsWith('S');
  const absoluteLat = toDegrees(match.slice(1, 4));
  return roundCoordinates({
    lat: isSouth ? -absoluteLat : absoluteLat,
    lng: toDegrees(match.slice(5, 8)),
  });
}

/** Reads latitude then longitude from decimals, degrees-minutes-seconds or a Google Maps URL. */
export function parseCoordinateText(text: string): Coordinates | null {
  const normalizedText = text.trim().replace(/[−–]/g, '-');
  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return parseDmsCoordinates(normalizedText);
  return { lat: parseDecimal(match[1]), lng: parseDecimal(match[2]) };
}

export function formatCoordinateText({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}

/** Catches swapped coordinates, and a missing minus sign on most of Java, Bali and Nusa Tenggara. */
export function isWithinIndonesia({ lat, lng }: Coordinates): boolean {
  const { south, north, west, east } = INDONESIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
