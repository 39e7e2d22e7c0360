import { formatNumber } from './locale';

export type UnitSystem = 'metric' | 'imperial';

export const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export function getDistanceParts(
  distanceMeters: number,
  units: UnitSystem,
): { value: string; unit: string } {
  const isMetric = units === 'metric';
  const longDistance = distanceMeters / (isMetric ? 1000 : METERS_PER_MILE);
  if (longDistance < (isMetric ? 1 : 0.1)) {
    const shortDistance = isMetric ? distanceMeters : distanceMeters / METERS_PER_FOOT;
    return {
      value: formatNumber(Math.round(shortDistance / 10) * 10),
      unit: isMetric ? 'm' : 'ft',
    };
  }
  return {
    value: formatNumber(longDistance, longDistance < 100 ? 1 : 0),
    unit: isMetric ? 'km' : 'mi',
  };
}

export function formatDistance(distanceMeters: number, units: UnitSystem): string {
  const { value, unit } = getDistanceParts(distanceMeters, units);
  return `${value} ${unit}`;
}
