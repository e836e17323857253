import type { Language } from '@tapak/core/language';

const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Accepts a decimal comma or point. Returns null for empty text and NaN for any other non-number. */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_NUMBER.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Writes no thousands separator, so that `parseDecimalInput` reads the same number back. */
export function formatDecimalInput(value: number | null, language: Language): string {
  if (value === null || Number.isNaN(value)) return '';
  return language === 'id' ? String(value).replace('.', ',') : String(value);
}
