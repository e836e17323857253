import type { Region, RegionReference } from '@tapak/core/api/regions';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../store/hooks';

type NamedRegion = Pick<Region, 'type' | 'name' | 'parentName'>;

interface RegionLabels {
  /** A village's name is not unique, so its label includes the sub-district. */
  formatRegion(region: NamedRegion): string;
  formatRegionOf(setting: RegionReference): string;
  formatSubdistrict(name: string | null): string;
}

export function useRegionLabels(): RegionLabels {
  const { t } = useTranslation('setup');
  const { terms } = useCurrentUser();

  function formatSubdistrict(name: string | null): string {
    return name === null ? '' : `${terms.subdistrict} ${name}`;
  }

  function formatRegion({ type, name, parentName }: NamedRegion): string {
    if (type === 'regency') return t('region.wholeRegency');
    return type === 'subdistrict'
      ? formatSubdistrict(name)
      : `${terms.village} ${name}, ${parentName}`;
  }

  return {
    formatRegion,
    formatSubdistrict,
    formatRegionOf: (setting) =>
      formatRegion({
        type: setting.regionType,
        name: setting.regionName,
        parentName: setting.regionParentName,
      }),
  };
}
