import { DEFAULT_LANGUAGE, type Language } from '@tapak/core/language';

/** Indonesian, unless `languageTag` (BCP 47) names a variety of English. */
export function toSupportedLanguage(languageTag: string): Language {
  return languageTag.split('-')[0] === 'en' ? 'en' : DEFAULT_LANGUAGE;
}
