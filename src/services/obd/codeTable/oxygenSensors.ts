import {
  ACTUATOR_FAULTS,
  explainFault,
  explainFaultSeries,
  OXYGEN_SENSOR_FAULTS,
  type Part,
} from './circuits';
import { type CodeExplanation, type CodeTable } from './explanation';

function describeUpstreamSensor(bank: number): Part {
  return {
    name: 'Oxygen sensor',
    location: `bank ${bank}, sensor 1`,
    purpose: 'This sensor sits before the catalytic converter and steers the fuel mixture.',
    symptom: 'Expect worse fuel economy or an uneven idle.',
    causes: ['A worn oxygen sensor', 'An exhaust leak ahead of the sensor'],
    urgency: 'medium',
  };
}

function describeDownstreamSensor(bank: number, sensor: number): Part {
  return {
    name: 'Oxygen sensor',
    location: `bank ${bank}, sensor ${sensor}`,
    purpose: 'This sensor sits after the catalytic converter and checks its work.',
    symptom: 'The car usually drives normally but can fail an emissions test.',
    causes: ['A worn oxygen sensor', 'An exhaust leak near the sensor'],
    urgency: 'low',
  };
}

function describeHeater(bank: number, sensor: number): Part {
  return {
    name: 'Oxygen sensor heater',
    location: `bank ${bank}, sensor ${sensor}`,
    purpose: 'This heater gets the oxygen sensor working soon after a cold start.',
    symptom: 'Emissions and fuel use can rise until the exhaust warms up.',
    causes: ['A burned-out heater inside the sensor', 'A blown heater fuse'],
    urgency: 'low',
  };
}

function explainStuckLean(bank: number, sensor: number): CodeExplanation {
  return {
    title: `Oxygen sensor stuck lean (bank ${bank}, sensor ${sensor})`,
    meaning: 'The sensor keeps reporting too much air, even when the computer adds fuel.',
    causes: ['An exhaust or vacuum leak', 'A worn oxygen sensor', 'Low fuel pressure'],
    urgency: 'medium',
  };
}

function explainStuckRich(bank: number, sensor: number): CodeExplanation {
  return {
    title: `Oxygen sensor stuck rich (bank ${bank}, sensor ${sensor})`,
    meaning: 'The sensor keeps reporting too much fuel, even when the computer cuts it back.',
    causes: ['A contaminated oxygen sensor', 'A leaking injector', 'A purge valve stuck open'],
    urgency: 'medium',
  };
}

export const OXYGEN_SENSOR_CODES: CodeTable = {
  ...explainFaultSeries('P0030', describeHeater(1, 1), ACTUATOR_FAULTS),
  ...explainFaultSeries('P0036', describeHeater(1, 2), ACTUATOR_FAULTS),
  ...explainFaultSeries('P0042', describeHeater(1, 3), ACTUATOR_FAULTS),
  ...explainFaultSeries('P0050', describeHeater(2, 1), ACTUATOR_FAULTS),
  P0053: explainFault(describeHeater(1, 1), 'resistance'),
  P0054: explainFault(describeHeater(1, 2), 'resistance'),
  ...explainFaultSeries('P0056', describeHeater(2, 2), ACTUATOR_FAULTS),
  P0059: explainFault(describeHeater(2, 1), 'resistance'),
  P0060: explainFault(describeHeater(2, 2), 'resistance'),
  ...explainFaultSeries('P0130', describeUpstreamSensor(1), OXYGEN_SENSOR_FAULTS),
  P0135: explainFault(describeHeater(1, 1), 'circuit'),
  ...explainFaultSeries('P0136', describeDownstreamSensor(1, 2), OXYGEN_SENSOR_FAULTS),
  P0141: explainFault(describeHeater(1, 2), 'circuit'),
  ...explainFaultSeries('P0142', describeDownstreamSensor(1, 3), OXYGEN_SENSOR_FAULTS),
  P0147: explainFault(describeHeater(1, 3), 'circuit'),
  ...explainFaultSeries('P0150', describeUpstreamSensor(2), OXYGEN_SENSOR_FAULTS),
  P0155: explainFault(describeHeater(2, 1), 'circuit'),
  ...explainFaultSeries('P0156', describeDownstreamSensor(2, 2), OXYGEN_SENSOR_FAULTS),
  P0161: explainFault(describeHeater(2, 2), 'circuit'),
  P2195: explainStuckLean(1, 1),
  P2196: explainStuckRich(1, 1),
  P2197: explainStuckLean(2, 1),
  P2198: explainStuckRich(2, 1),
  P2270: explainStuckLean(1, 2),
  P2271: explainStuckRich(1, 2),
  P2272: explainStuckLean(2, 2),
  P2273: explainStuckRich(2, 2),
};
