/** Removes differences of case, accents and spacing, so that "ohlins" finds "Öhlins". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
