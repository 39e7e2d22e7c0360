import { METERS_PER_MILE, type UnitSystem } from '../../utils/distance';
import { formatNumber } from '../../utils/locale';
import { calculateBoostKpa, isManifoldSaturated } from './pids';
import type { GaugeValues } from './pollGauges';

export const MAX_DIAL_RPM = 8000;
const KPA_PER_BAR = 100;
const KPA_PER_PSI = 6.894757;
const OVERHEATING_CELSIUS = 115;
const NORMAL_BATTERY_VOLTS = { min: 11.8, max: 15.2 };

export interface GaugeReadout {
  /** Null if the car does not report the value. */
  text: string | null;
  unit: string;
  /** The position on the dial, from 0 to 1. */
  fraction: number;
  warning?: string;
}

type GaugeName = 'rpm' | 'speed' | 'boost' | 'coolant' | 'throttle' | 'battery';

interface Scale {
  unit: string;
  formatValue(value: number): string;
}

/** Rounds first, because Intl prints a small negative value as "-0". */
function formatRounded(value: number, fractionDigits = 0): string {
  return formatNumber(Number(value.toFixed(fractionDigits)) || 0, fractionDigits);
}

const METRIC_SCALES: Record<GaugeName, Scale> = {
  rpm: { unit: 'RPM', formatValue: rpm => String(Math.round(rpm)) },
  speed: { unit: 'km/h', formatValue: kph => formatRounded(kph) },
  boost: { unit: 'bar', formatValue: kpa => formatRounded(kpa / KPA_PER_BAR, 2) },
  coolant: { unit: '°C', formatValue: celsius => formatRounded(celsius) },
  throttle: { unit: '%', formatValue: percent => formatRounded(percent) },
  battery: { unit: 'V', formatValue: volts => formatRounded(volts, 1) },
};

const IMPERIAL_SCALES: Record<GaugeName, Scale> = {
  ...METRIC_SCALES,
  speed: { unit: 'mph', formatValue: kph => formatRounded((kph * 1000) / METERS_PER_MILE) },
  boost: { unit: 'psi', formatValue: kpa => formatRounded(kpa / KPA_PER_PSI, 1) },
  coolant: { unit: '°F', formatValue: celsius => formatRounded(celsius * 1.8 + 32) },
};

/** The ends of each dial, in the units of GaugeValues. */
const DIAL_RANGES: Record<GaugeName, { min: number; max: number }> = {
  rpm: { min: 0, max: MAX_DIAL_RPM },
  speed: { min: 0, max: 240 },
  boost: { min: -100, max: 155 },
  coolant: { min: 40, max: 130 },
  throttle: { min: 0, max: 100 },
  battery: { min: 10, max: 16 },
};

function buildReadout(name: GaugeName, value: number | undefined, units: UnitSystem): GaugeReadout {
  const { unit, formatValue } = (units === 'metric' ? METRIC_SCALES : IMPERIAL_SCALES)[name];
  if (value === undefined) {
    return { text: null, unit, fraction: 0 };
  }
  const { min, max } = DIAL_RANGES[name];
  const fraction = Math.min(1, Math.max(0, (value - min) / (max - min)));
  return { text: formatValue(value), unit, fraction };
}

function getBatteryWarning(volts: number | undefined): string | undefined {
  if (volts === undefined) {
    return undefined;
  }
  if (volts < NORMAL_BATTERY_VOLTS.min) {
    return 'Low';
  }
  return volts > NORMAL_BATTERY_VOLTS.max ? 'High' : undefined;
}

export function buildGaugeReadouts(
  values: GaugeValues,
  units: UnitSystem,
): Record<GaugeName, GaugeReadout> {
  const boost = buildReadout('boost', calculateBoostKpa(values), units);
  const isOverheating = (values.coolantCelsius ?? 0) >= OVERHEATING_CELSIUS;
  return {
    rpm: buildReadout('rpm', values.rpm, units),
    speed: buildReadout('speed', values.speedKph, units),
    boost: boost.text && isManifoldSaturated(values) ? { ...boost, text: `${boost.text}+` } : boost,
    coolant: {
      ...buildReadout('coolant', values.coolantCelsius, units),
      warning: isOverheating ? 'Hot' : undefined,
    },
    throttle: buildReadout('throttle', values.throttlePercent, units),
    battery: {
      ...buildReadout('battery', values.batteryVolts, units),
      warning: getBatteryWarning(values.batteryVolts),
    },
  };
}
