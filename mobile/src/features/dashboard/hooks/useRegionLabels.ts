import type { PersonLabel } from '@tapak/core/api/dashboard';
import type { RegionType } from '@tapak/core/rules/scope';
import { useCurrentUser } from '../../../store/hooks';

interface RegionLabels {
  /** The regency's word for a village, in lower case for Indonesian sentences. */
  villageNoun: string;
  /** `Desa Sukamaju`, with the regency's own word for the level. */
  formatRegionName(type: RegionType, name: string): string;
  /** The position, and the village too for a viewer who sees more than one. */
  describePerson(person: PersonLabel): string;
}

export function useRegionLabels(): RegionLabels {
  const { terms, role, villageId } = useCurrentUser();
  return {
    villageNoun: terms.village.toLowerCase(),
    formatRegionName: (type, name) => (type === 'regency' ? name : `${terms[type]} ${name}`),
    describePerson(person) {
      if (person.villageId === villageId) return person.position;
      const description = `${person.position} · ${person.villageName}`;
      return role === 'admin' ? `${description}, ${person.subdistrictName}` : description;
    },
  };
}
