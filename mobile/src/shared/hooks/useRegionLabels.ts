import type { PersonLabel } from '@tapak/core/api/dashboard';
import type { Region, RegionReference } from '@tapak/core/api/regions';
import type { RegionType } from '@tapak/core/rules/scope';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../store/hooks';

type NamedRegion = Pick<Region, 'type' | 'name' | 'parentName'>;

interface Workplace {
  villageName: string | null;
  subdistrictName: string | null;
}

interface RegionLabels {
  /** `Desa Sukamaju`, with the regency's own word for the level. */
  formatRegionName(type: RegionType, name: string): string;
  /** `Kecamatan Tanjung`, and an empty string for null. */
  formatSubdistrict(name: string | null): string;
  /** `Desa Sukamaju, Tanjung`: village names repeat, so the sub-district's name follows. */
  formatRegion(region: NamedRegion): string;
  /** `formatRegion` for the region to which `setting` applies. */
  formatSettingRegion(setting: RegionReference): string;
  /** The village, or else the sub-district, or else the regency. */
  formatWorkplace(workplace: Workplace): string;
  /** The position, and the village too for a viewer who sees more than one. */
  describePerson(person: PersonLabel): string;
}

export function useRegionLabels(): RegionLabels {
  const { t } = useTranslation();
  const { terms, role, villageId, regencyName } = useCurrentUser();

  function formatRegionName(type: RegionType, name: string): string {
    return type === 'regency' ? name : `${terms[type]} ${name}`;
  }

  function formatRegion({ type, name, parentName }: NamedRegion): string {
    if (type === 'regency') return t('wholeRegency');
    const regionName = formatRegionName(type, name);
    return type === 'village' ? `${regionName}, ${parentName}` : regionName;
  }

  return {
    formatRegionName,
    formatSubdistrict: (name) => (name === null ? '' : formatRegionName('subdistrict', name)),
    formatRegion,
    formatSettingRegion: ({ regionType, regionName, regionParentName }) =>
      formatRegion({ type: regionType, name: regionName, parentName: regionParentName }),
    formatWorkplace({ villageName, subdistrictName }) {
      if (villageName !== null) {
        return formatRegion({ type: 'village', name: villageName, parentName: subdistrictName });
      }
      if (subdistrictName !== null) return formatRegionName('subdistrict', subdistrictName);
      return regencyName;
    },
    describePerson(person) {
      if (person.villageId === villageId) return person.position;
      const description = `${person.position} · ${person.villageName}`;
      return role === 'admin' ? `${description}, ${person.subdistrictName}` : description;
    },
  };
}
