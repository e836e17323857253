import type { Language } from '@tapak/core/language';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { id: 'Indonesia', en: 'English' };

/** The keys of an English strings object, each with any text. */
export type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};
