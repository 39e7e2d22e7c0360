import { offsetCode, type CodeExplanation, type CodeTable, type Urgency } from './explanation';

/** A sensor or an actuator. Most generic codes name one part and one fault of its circuit. */
export interface Part {
  name: string;
  location?: string;
  /** What the part does, as a sentence. */
  purpose: string;
  /** What the driver may notice, as a sentence. */
  symptom: string;
  causes: string[];
  urgency: Urgency;
}

const FAULTS = {
  circuit: {
    title: 'circuit fault',
    finding: 'The computer found an electrical fault in its circuit.',
    cause: 'Damaged wiring or a corroded connector',
  },
  range: {
    title: 'reading is off',
    finding: "Its reading doesn't fit what the rest of the car is doing.",
    cause: 'A poor contact skewing the signal',
  },
  response: {
    title: 'not responding properly',
    finding: "It isn't moving the way the computer tells it to.",
    cause: 'A poor contact at its connector',
  },
  low: {
    title: 'signal low',
    finding: 'The voltage on its circuit is too low.',
    cause: 'A wire shorted to ground, or no power reaching it',
  },
  high: {
    title: 'signal high',
    finding: 'The voltage on its circuit is too high.',
    cause: 'A wire shorted to power, or a broken ground',
  },
  intermittent: {
    title: 'signal cuts out',
    finding: 'Its signal jumps around or drops out at times.',
    cause: 'A loose connector or a chafed wire',
  },
  noSignal: {
    title: 'sends no signal',
    finding: 'The computer gets no signal from it.',
    cause: 'An unplugged connector or a broken wire',
  },
  slow: {
    title: 'is slow',
    finding: 'It reacts more slowly than it should.',
    cause: 'Oil, coolant or soot on the sensor tip',
  },
  open: {
    title: 'circuit open',
    finding: 'No current is flowing through its circuit.',
    cause: 'An unplugged connector or a broken wire',
  },
  shorted: {
    title: 'circuit shorted',
    finding: 'Its circuit has a short.',
    cause: 'Melted or rubbed-through wiring',
  },
  resistance: {
    title: 'resistance is off',
    finding: 'Its electrical resistance is outside the normal range.',
    cause: 'Corroded connector pins',
  },
};

type Fault = keyof typeof FAULTS;

/** The order in which the standard numbers the faults of most sensors. */
const SENSOR_FAULTS: Fault[] = ['circuit', 'range', 'low', 'high', 'intermittent'];
export const FOUR_SENSOR_FAULTS: Fault[] = ['circuit', 'range', 'low', 'high'];
export const SPEED_SENSOR_FAULTS: Fault[] = ['circuit', 'range', 'noSignal', 'intermittent'];
export const OXYGEN_SENSOR_FAULTS: Fault[] = ['circuit', 'low', 'high', 'slow', 'noSignal'];
export const ACTUATOR_FAULTS: Fault[] = ['circuit', 'low', 'high'];

export function explainFault(part: Part, fault: Fault): CodeExplanation {
  const { title, finding, cause } = FAULTS[fault];
  return {
    title: `${part.name} ${title}${part.location ? ` (${part.location})` : ''}`,
    meaning: `${part.purpose} ${finding} ${part.symptom}`,
    causes: [...part.causes, cause],
    urgency: part.urgency,
  };
}

/** Explains consecutive codes from `firstCode`, one for each of `faults`. */
export function explainFaultSeries(
  firstCode: string,
  part: Part,
  faults: Fault[] = SENSOR_FAULTS,
): CodeTable {
  return Object.fromEntries(
    faults.map((fault, index) => [offsetCode(firstCode, index), explainFault(part, fault)]),
  );
}
