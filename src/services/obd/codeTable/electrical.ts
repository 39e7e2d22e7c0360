import { ACTUATOR_FAULTS, explainFaultSeries, FOUR_SENSOR_FAULTS, type Part } from './circuits';
import { type CodeExplanation, type CodeTable } from './explanation';

function explainComputerFault(title: string): CodeExplanation {
  return {
    title,
    meaning:
      'A control computer failed its own self-test. The car may stall, limit power or refuse to start.',
    causes: [
      'An interrupted or faulty tune or update',
      'Low voltage or a bad ground',
      'A failed control module',
    ],
    urgency: 'high',
  };
}

function describeReferenceVoltage(letter: string): Part {
  return {
    name: `Sensor power supply ${letter}`,
    purpose: 'This 5-volt supply feeds several engine sensors.',
    symptom: 'Expect other codes and limp mode.',
    causes: ['One shorted sensor dragging the supply down'],
    urgency: 'high',
  };
}

export const ELECTRICAL_CODES: CodeTable = {
  ...explainFaultSeries(
    'P0500',
    {
      name: 'Vehicle speed sensor',
      purpose: 'This sensor reports how fast the car is moving.',
      symptom: 'The speedometer, shifting and ABS may misbehave.',
      causes: ['A failed speed sensor or damaged tone ring'],
      urgency: 'medium',
    },
    ['circuit', 'range', 'low', 'intermittent'],
  ),
  P0504: {
    title: 'Brake switch signals disagree',
    meaning:
      "The two contacts of the brake pedal switch don't match. Check that your brake lights work before you drive.",
    causes: ['A worn or misadjusted brake switch', 'A blown brake light fuse'],
    urgency: 'high',
  },
  ...explainFaultSeries(
    'P0530',
    {
      name: 'A/C pressure sensor',
      purpose: 'This sensor measures the refrigerant pressure.',
      symptom: 'The A/C may blow warm.',
      causes: ['Low refrigerant', 'A failed pressure sensor'],
      urgency: 'low',
    },
    FOUR_SENSOR_FAULTS,
  ),
  P0560: {
    title: 'System voltage fault',
    meaning: "The computer's power supply is outside the normal range.",
    causes: ['Corroded battery terminals or a blown fuse', 'A weak battery or alternator'],
    urgency: 'medium',
  },
  P0561: {
    title: 'System voltage unstable',
    meaning: 'The voltage swings up and down. Lights may flicker.',
    causes: ['A loose battery or ground cable', 'A failing alternator'],
    urgency: 'medium',
  },
  P0562: {
    title: 'System voltage low',
    meaning: "The battery isn't being charged enough. The car can die once it runs down.",
    causes: ['A failing alternator or slipping belt', 'A worn battery', 'Corroded cables'],
    urgency: 'high',
  },
  P0563: {
    title: 'System voltage high',
    meaning: 'The charging voltage is high enough to damage the battery and electronics.',
    causes: ['A failed voltage regulator', 'A loose battery cable'],
    urgency: 'high',
  },
  ...explainFaultSeries(
    'P0571',
    {
      name: 'Brake pedal switch',
      purpose: 'This switch works the brake lights and cancels cruise control.',
      symptom: 'Check that your brake lights work before you drive.',
      causes: ['A worn or misadjusted brake switch'],
      urgency: 'high',
    },
    ACTUATOR_FAULTS,
  ),
  P0601: explainComputerFault('Computer memory checksum error'),
  P0602: explainComputerFault('Computer programming error'),
  P0603: {
    title: 'Computer lost its learned settings',
    meaning:
      'The memory that stays on while the car is parked was wiped. Idle and shifts may feel odd for a while.',
    causes: ['A recently disconnected or flat battery', 'A blown fuse or corroded terminal'],
    urgency: 'low',
  },
  P0604: explainComputerFault('Computer working memory (RAM) error'),
  P0605: explainComputerFault('Computer program memory (ROM) error'),
  P0606: explainComputerFault('Computer processor fault'),
  P0607: explainComputerFault('Computer not performing'),
  ...explainFaultSeries(
    'P0615',
    {
      name: 'Starter relay',
      purpose: 'This relay sends power to the starter.',
      symptom: 'The engine may not crank.',
      causes: ['A failed starter relay'],
      urgency: 'medium',
    },
    ACTUATOR_FAULTS,
  ),
  ...explainFaultSeries(
    'P0620',
    {
      name: 'Alternator control',
      purpose: 'This circuit tells the alternator how much to charge.',
      symptom: 'The battery may run down.',
      causes: ['A failed voltage regulator'],
      urgency: 'high',
    },
    ['circuit'],
  ),
  ...explainFaultSeries(
    'P0625',
    {
      name: 'Alternator field',
      purpose: "This winding sets the alternator's output.",
      symptom: 'The battery may run down or overcharge.',
      causes: ['Worn brushes or a failed regulator'],
      urgency: 'high',
    },
    ['low', 'high'],
  ),
  ...explainFaultSeries('P0641', describeReferenceVoltage('A'), ACTUATOR_FAULTS),
  ...explainFaultSeries('P0651', describeReferenceVoltage('B'), ACTUATOR_FAULTS),
  ...explainFaultSeries(
    'P0645',
    {
      name: 'A/C clutch relay',
      purpose: 'This relay switches the A/C compressor on.',
      symptom: 'The A/C may blow warm.',
      causes: ['A failed relay or blown fuse'],
      urgency: 'low',
    },
    ACTUATOR_FAULTS,
  ),
  ...explainFaultSeries(
    'P0685',
    {
      name: 'Engine computer power relay',
      purpose: 'This relay powers the engine computer.',
      symptom: 'The engine may stall or refuse to start.',
      causes: ['A failed main relay', 'A weak battery'],
      urgency: 'high',
    },
    ['open', 'low', 'high'],
  ),
  P0A80: {
    title: 'Hybrid battery worn out',
    meaning:
      'Some blocks of the hybrid battery are much weaker than the rest. Power and fuel economy drop.',
    causes: ['Aged battery cells', 'Corroded bus bars', 'A blocked battery cooling fan'],
    urgency: 'high',
  },
};
