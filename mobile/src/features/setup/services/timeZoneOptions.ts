import { TIME_ZONE_NAMES, TIME_ZONES } from '@tapak/core/time';

export const TIME_ZONE_OPTIONS = TIME_ZONE_NAMES.map((value) => ({
  value,
  label: TIME_ZONES[value].abbreviation,
}));
