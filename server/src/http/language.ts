import { LANGUAGES, type Language } from '@tapak/core/language';
import type { Request } from 'express';

/** The first supported language that `Accept-Language` names, or undefined if it names none. */
export function getRequestLanguage(request: Request): Language | undefined {
  return request
    .acceptsLanguages()
    .map((tag) => LANGUAGES.find((language) => language === tag.split('-')[0]))
    .find((language) => language !== undefined);
}
