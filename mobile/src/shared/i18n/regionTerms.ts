import type { RegionTerms } from '@tapak/core/api/auth';
import type { i18n as Translator } from 'i18next';
import { shallowEqual } from 'react-redux';
import type { AppStore } from '../../store/createAppStore';
import { selectUser } from '../../store/sessionSlice';

/** Used while nobody is signed in. */
const STANDARD_TERMS: RegionTerms = {
  village: 'Desa',
  subdistrict: 'Kecamatan',
  head: 'Kepala Desa',
  secretary: 'Sekretaris Desa',
};

function createTermVariables(terms: RegionTerms): Record<string, string> {
  return {
    ...terms,
    villageNoun: terms.village.toLowerCase(),
    subdistrictNoun: terms.subdistrict.toLowerCase(),
    headShort: terms.head === STANDARD_TERMS.head ? 'Kades' : terms.head,
    secretaryShort: terms.secretary === STANDARD_TERMS.secretary ? 'Sekdes' : terms.secretary,
  };
}

/**
 * Supplies the signed-in user's regency's own words to every text, as `{{terms.village}}`,
 * `{{terms.villageNoun}}` and so on. Only Indonesian texts use them.
 */
export function syncRegionTerms(translator: Translator, appStore: AppStore): void {
  let appliedTerms: RegionTerms | undefined;

  function applyTerms(): void {
    const terms = selectUser(appStore.getState())?.terms ?? STANDARD_TERMS;
    if (shallowEqual(terms, appliedTerms)) return;
    appliedTerms = terms;
    translator.options.interpolation = {
      ...translator.options.interpolation,
      defaultVariables: { terms: createTermVariables(terms) },
    };
    // Mounted components translate again only on this event.
    void translator.changeLanguage(translator.language);
  }

  applyTerms();
  appStore.subscribe(applyTerms);
}
