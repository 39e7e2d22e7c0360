import { METERS_PER_MILE, type UnitSystem } from './distance';
import { formatNumber } from './locale';

export const ODOMETER_UNITS: Record<UnitSystem, { symbol: string; meters: number }> = {
  metric: { symbol: 'km', meters: 1000 },
  imperial: { symbol: 'mi', meters: METERS_PER_MILE },
};

/** Up to seven digits, grouped or not, then a fraction and a unit, which are both optional. */
const READING =
  /^(\d{1,7}|\d{1,3}(?:[.,'’\s]\d{2,3})?[.,'’\s]\d{3})(?:[.,]\d{1,2})?\s*(?:kms?|mi|miles)?$/i;

/** Returns the unit system that `text` names, as in "48,390 mi" or "Odometer (km)". */
export function detectUnits(text: string): UnitSystem | undefined {
  const words: string[] = text.toLowerCase().match(/[a-z]+/g) ?? [];
  if (words.includes('km') || words.includes('kms')) {
    return 'metric';
  }
  return words.includes('mi') || words.includes('miles') ? 'imperial' : undefined;
}

/** Returns meters, or null if `text` is not a reading. A fraction of a mile or kilometer is dropped. */
export function parseOdometer(text: string, defaultUnits: UnitSystem): number | null {
  const digits = READING.exec(text.trim())?.[1]?.replace(/\D/g, '');
  const unit = ODOMETER_UNITS[detectUnits(text) ?? defaultUnits];
  return digits ? Math.round(Number(digits) * unit.meters) : null;
}

/** Returns whole miles or kilometers. */
export function convertOdometer(odometerMeters: number, units: UnitSystem): number {
  return Math.round(odometerMeters / ODOMETER_UNITS[units].meters);
}

export function formatOdometer(odometerMeters: number, units: UnitSystem): string {
  return `${formatNumber(convertOdometer(odometerMeters, units))} ${ODOMETER_UNITS[units].symbol}`;
}
