/** Gold, silver and bronze, by rank. Text on them is `onBrightFill`. */
export const MEDAL_COLORS: Record<number, string> = { 1: '#FFD700', 2: '#CBD5E1', 3: '#E8A26B' };

export function getSilhouettePaint(isDark: boolean): string {
  return isDark ? '#111A2B' : '#CBD5E1';
}
