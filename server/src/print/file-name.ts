/** ASCII letters, digits and hyphens only, so that every file system and share target accepts it. */
export function createFileName(parts: string[], extension: string): string {
  const words = parts
    .join(' ')
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .match(/[A-Za-z0-9]+/g);
  return `${(words ?? []).join('-')}.${extension}`;
}
