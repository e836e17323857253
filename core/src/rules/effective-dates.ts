import { addDays, addMonths, getMonth, type IsoDate, type IsoMonth } from '../time';

/** `first` has no earlier value to replace; `change` replaces one that people rely on. */
export type SettingWriteKind = 'first' | 'change';

export function getDefaultEffectiveDate(kind: SettingWriteKind, today: IsoDate): IsoDate {
  return kind === 'first' ? today : addDays(today, 1);
}

export function getDefaultEffectiveMonth(kind: SettingWriteKind, today: IsoDate): IsoMonth {
  return kind === 'first' ? getMonth(today) : addMonths(getMonth(today), 1);
}

/**
 * The latest version for which `hasStarted` is true, or the earliest version if none has started.
 * `versions` is sorted latest first.
 */
export function selectVersion<Version>(
  versions: readonly Version[],
  hasStarted: (version: Version) => boolean,
): Version {
  const version = versions.find(hasStarted) ?? versions.at(-1);
  if (version === undefined) throw new Error('versions must not be empty');
  return version;
}
