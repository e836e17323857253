export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'id';

/** One text in every language. `{{name}}` is a placeholder, as in i18next. */
export type LocalizedText = Record<Language, string>;

/** Replaces each `{{name}}` in `template` with `values[name]`. */
export function fillTemplate(template: string, values: Record<string, unknown>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) =>
    String(values[name] ?? ''),
  );
}
