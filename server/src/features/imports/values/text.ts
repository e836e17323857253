const ROMAN_NUMERAL = /^(?=.)x{0,3}(ix|iv|v?i{0,3})$/;

/** A comparison key that ignores letter case, accents, spaces and punctuation. */
export function toMatchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Changes only text that is all upper case: `KEDUNG BARU II` gives `Kedung Baru II`. */
export function toTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text
    .toLowerCase()
    .replace(/\p{L}[\p{L}'’]*/gu, (word) =>
      ROMAN_NUMERAL.test(word) ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1),
    );
}

/** `2. Sembung` gives `Sembung`. */
export function removeListNumber(text: string): string {
  return text.replace(/^\d{1,3}[.)] ?(?=\p{L})/u, '');
}

function foldText(text: string): string {
  return text.toLowerCase().replace(/[‘’`]/g, "'");
}

/** A file that differs only in letter case or in the shape of an apostrophe changes nothing. */
export function isSameText(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}
