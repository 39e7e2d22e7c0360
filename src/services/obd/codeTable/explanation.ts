/** low: drive on; medium: repair within days; high: drive only to a repair; critical: stop. */
export type Urgency = 'low' | 'medium' | 'high' | 'critical';

export interface CodeExplanation {
  title: string;
  meaning: string;
  /** The most likely first. */
  causes: string[];
  urgency: Urgency;
}

export type CodeTable = Record<string, CodeExplanation>;

/** Counts in decimal, as the standard's series do: P0309 is followed by P0310. */
export function offsetCode(code: string, offset: number): string {
  return code.charAt(0) + String(Number(code.slice(1)) + offset).padStart(4, '0');
}

/** Explains one code per cylinder or gear. `firstCode` is number 1, and the codes are `step` apart. */
export function explainNumberedSeries(
  { firstCode, count, step = 1 }: { firstCode: string; count: number; step?: number },
  explainCode: (ordinal: number) => CodeExplanation,
): CodeTable {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      offsetCode(firstCode, index * step),
      explainCode(index + 1),
    ]),
  );
}
