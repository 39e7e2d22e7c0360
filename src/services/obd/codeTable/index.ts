import { BOOST_CODES } from './boost';
import { COOLING_AND_OIL_CODES } from './coolingAndOil';
import { ELECTRICAL_CODES } from './electrical';
import { EVAP_CODES } from './evap';
import { EXHAUST_CODES } from './exhaust';
import type { CodeTable, Urgency } from './explanation';
import { FUEL_CODES } from './fuel';
import { IGNITION_CODES } from './ignition';
import { INTAKE_CODES } from './intake';
import { MIXTURE_CODES } from './mixture';
import { NETWORK_CODES } from './network';
import { OXYGEN_SENSOR_CODES } from './oxygenSensors';
import { THROTTLE_CODES } from './throttle';
import { TRANSMISSION_CODES } from './transmission';
import { VALVE_TIMING_CODES } from './valveTiming';

export type { CodeExplanation, Urgency } from './explanation';

/** Generic codes only. The wording, causes and urgencies are model-labelled. */
export const CODE_TABLE: CodeTable = {
  ...BOOST_CODES,
  ...COOLING_AND_OIL_CODES,
  ...ELECTRICAL_CODES,
  ...EVAP_CODES,
  ...EXHAUST_CODES,
  ...FUEL_CODES,
  ...IGNITION_CODES,
  ...INTAKE_CODES,
  ...MIXTURE_CODES,
  ...NETWORK_CODES,
  ...OXYGEN_SENSOR_CODES,
  ...THROTTLE_CODES,
  ...TRANSMISSION_CODES,
  ...VALVE_TIMING_CODES,
};

const URGENCY_ORDER: Urgency[] = ['critical', 'high', 'medium', 'low'];

const SYSTEM_NAMES: Record<string, string> = {
  P: 'Engine or transmission',
  C: 'Chassis',
  B: 'Body',
  U: 'Network',
};

/** For a code outside the table, names the system that its first letter stands for. */
export function getCodeTitle(code: string): string {
  return CODE_TABLE[code]?.title ?? `${SYSTEM_NAMES[code.charAt(0)]} code`;
}

function getUrgencyRank(code: string): number {
  return URGENCY_ORDER.indexOf(CODE_TABLE[code]?.urgency ?? 'medium');
}

/** The most urgent first. A code outside the table ranks as medium. */
export function sortByUrgency(codes: string[]): string[] {
  return [...codes].sort((a, b) => getUrgencyRank(a) - getUrgencyRank(b));
}
