import type { Office } from '@tapak/core/api/attendance';
import { timeZoneInputSchema } from '@tapak/core/api/fields';
import { radiusSchema } from '@tapak/core/api/offices';
import { isWithinIndonesia, parseDegrees, splitCoordinatePair } from '@tapak/core/coordinate-text';
import type { Coordinates } from '@tapak/core/rules/geofence';
import { RowError } from '../report';
import { requireText, validateCell, type DataRow } from '../tables/data-row';
import type { Column } from '../tables/layout';
import { OFFICE_COLUMNS, type OfficeField } from './columns';

type OfficeValues = DataRow<OfficeField>['values'];

export interface ParsedOffice extends Partial<Pick<Office, 'radiusM' | 'timezone'>> {
  pin: Coordinates | null;
}

function requireDegrees(column: Column, text: string | undefined): number {
  const value = requireText(column, text);
  const degrees = parseDegrees(value);
  if (degrees === null) throw new RowError('invalid_coordinate', { column, value });
  return degrees;
}

function readPin(values: OfficeValues): Coordinates | null {
  const { southLat, lng, coordinates } = values;
  const lat = values.lat ?? southLat?.replace(/^(?=\d)/, '-');
  if (!lat && !lng && !coordinates) return null;
  const pair = lat || lng ? [lat, lng] : splitCoordinatePair(coordinates ?? '');
  if (!pair) {
    throw new RowError('invalid_coordinate', {
      column: OFFICE_COLUMNS.coordinates,
      value: coordinates ?? '',
    });
  }
  const pin = {
    lat: requireDegrees(OFFICE_COLUMNS.lat, pair[0]),
    lng: requireDegrees(OFFICE_COLUMNS.lng, pair[1]),
  };
  if (isWithinIndonesia(pin)) return pin;
  const isSwapped = isWithinIndonesia({ lat: pin.lng, lng: pin.lat });
  throw new RowError(isSwapped ? 'swapped_coordinates' : 'outside_indonesia', {
    value: pair.join('; '),
  });
}

function readRadius(text: string): number {
  const digits = /^(\d+)(?:[.,]00?)? ?(?:m|meter)?$/i.exec(text)?.[1];
  return validateCell(OFFICE_COLUMNS.radiusM, radiusSchema, digits ? Number(digits) : text);
}

function readTimeZone(value: string): Office['timezone'] {
  const result = timeZoneInputSchema.safeParse(value.includes('/') ? value : value.toUpperCase());
  if (!result.success) throw new RowError('invalid_time_zone', { value });
  return result.data;
}

export function readOffice(values: OfficeValues): ParsedOffice {
  return {
    pin: readPin(values),
    radiusM: values.radiusM === undefined ? undefined : readRadius(values.radiusM),
    timezone: values.timezone === undefined ? undefined : readTimeZone(values.timezone),
  };
}
