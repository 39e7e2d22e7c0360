import type { GaugeReadout } from '../../services/obd/gaugeReadouts';

export const MISSING_VALUE_TEXT = '—';

/** Text inside a dial cannot grow much, because the dial does not. */
export const DIAL_FONT_SCALE = 1.15;

/** The accessible name of a gauge. */
export function describeReadout(label: string, { text, unit, warning }: GaugeReadout): string {
  const value = text === null ? 'not reported' : `${text} ${unit}`;
  return `${label}: ${value}${warning ? `, ${warning}` : ''}`;
}
