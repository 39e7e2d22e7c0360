import { explainFault, explainFaultSeries, SPEED_SENSOR_FAULTS, type Part } from './circuits';
import {
  explainNumberedSeries,
  offsetCode,
  type CodeExplanation,
  type CodeTable,
} from './explanation';

function explainGearRatio(gear: number): CodeExplanation {
  return {
    title: `Gear ${gear} is slipping`,
    meaning:
      "In this gear, the speeds going into and out of the transmission don't match. Slipping wears it out quickly.",
    causes: ['Low or burnt transmission fluid', 'A sticking shift solenoid', 'Worn clutch packs'],
    urgency: 'high',
  };
}

function describeShiftSolenoid(letter: string): Part {
  return {
    name: `Shift solenoid ${letter}`,
    purpose: 'This valve routes fluid to change gears.',
    symptom: 'The transmission may shift hard or stay in one gear.',
    causes: ['A failed shift solenoid'],
    urgency: 'high',
  };
}

function explainStuckSolenoid(name: string, position: 'on' | 'off'): CodeExplanation {
  return {
    title: `${name} stuck ${position}`,
    meaning:
      "A valve in the transmission doesn't move when told to. Shifts may be harsh, late or missing.",
    causes: ['Low or dirty transmission fluid', 'A failed solenoid', 'A worn valve body'],
    urgency: 'high',
  };
}

function explainShiftSolenoid(firstCode: string, letter: string): CodeTable {
  const solenoid = describeShiftSolenoid(letter);
  return {
    [firstCode]: explainFault(solenoid, 'circuit'),
    [offsetCode(firstCode, 1)]: explainStuckSolenoid(solenoid.name, 'off'),
    [offsetCode(firstCode, 2)]: explainStuckSolenoid(solenoid.name, 'on'),
    [offsetCode(firstCode, 3)]: explainFault(solenoid, 'circuit'),
  };
}

const LOCKUP_CLUTCH: Part = {
  name: 'Torque converter clutch',
  purpose: 'This clutch locks the engine to the transmission at cruising speed.',
  symptom: 'Expect higher revs or a shudder on the highway.',
  causes: ['A failed lockup solenoid'],
  urgency: 'medium',
};

export const TRANSMISSION_CODES: CodeTable = {
  P0218: {
    title: 'Transmission overheating',
    meaning: 'The transmission fluid got hot enough to damage the clutches. Let it cool.',
    causes: ['Towing or hard driving', 'Low fluid', 'A blocked transmission cooler'],
    urgency: 'critical',
  },
  P0700: {
    title: 'Transmission has a fault stored',
    meaning:
      "The transmission computer asked for the check-engine light. The details are in its own codes, which may need a shop's scanner.",
    causes: ['A failed transmission solenoid or sensor', 'Low or dirty fluid'],
    urgency: 'medium',
  },
  ...explainFaultSeries('P0705', {
    name: 'Gear selector sensor',
    purpose: 'This sensor reports whether you chose Park, Reverse, Neutral or Drive.',
    symptom: 'The car may not start in Park, or may show the wrong gear.',
    causes: ['A worn range sensor', 'A misadjusted shift cable'],
    urgency: 'medium',
  }),
  ...explainFaultSeries('P0710', {
    name: 'Transmission fluid temperature sensor',
    purpose: 'This sensor measures how hot the transmission fluid is.',
    symptom: 'Shifts may feel different.',
    causes: ['A failed sensor inside the transmission'],
    urgency: 'medium',
  }),
  ...explainFaultSeries(
    'P0715',
    {
      name: 'Transmission input speed sensor',
      purpose: 'This sensor measures the speed going into the transmission.',
      symptom: 'Expect harsh shifts or limp mode.',
      causes: ['A failed sensor, or metal debris on its tip'],
      urgency: 'high',
    },
    SPEED_SENSOR_FAULTS,
  ),
  ...explainFaultSeries(
    'P0720',
    {
      name: 'Transmission output speed sensor',
      purpose: 'This sensor measures the speed leaving the transmission.',
      symptom: 'Expect harsh shifts or a wrong speedometer.',
      causes: ['A failed sensor, or metal debris on its tip'],
      urgency: 'high',
    },
    SPEED_SENSOR_FAULTS,
  ),
  P0729: explainGearRatio(6),
  P0730: {
    title: 'Wrong gear ratio',
    meaning:
      "The transmission isn't in the ratio that the computer selected, which usually means that it slips.",
    causes: ['Low or burnt transmission fluid', 'A worn valve body or clutch packs'],
    urgency: 'high',
  },
  ...explainNumberedSeries({ firstCode: 'P0731', count: 5 }, explainGearRatio),
  P0740: explainFault(LOCKUP_CLUTCH, 'open'),
  P0741: {
    title: 'Torque converter clutch stuck off',
    meaning: "The converter doesn't lock at cruising speed, which wastes fuel and heats the fluid.",
    causes: ['Old or low fluid', 'A failed lockup solenoid', 'A worn torque converter'],
    urgency: 'medium',
  },
  P0742: {
    title: 'Torque converter clutch stuck on',
    meaning: 'The converter stays locked, so the engine can stall as you come to a stop.',
    causes: ['A stuck lockup solenoid', 'Debris in the valve body'],
    urgency: 'high',
  },
  ...explainFaultSeries('P0743', LOCKUP_CLUTCH, ['circuit', 'intermittent']),
  P0746: explainStuckSolenoid('Pressure control solenoid A', 'off'),
  P0747: explainStuckSolenoid('Pressure control solenoid A', 'on'),
  ...explainShiftSolenoid('P0750', 'A'),
  ...explainShiftSolenoid('P0755', 'B'),
  ...explainShiftSolenoid('P0760', 'C'),
  ...explainShiftSolenoid('P0765', 'D'),
  ...explainShiftSolenoid('P0770', 'E'),
  P0776: explainStuckSolenoid('Pressure control solenoid B', 'off'),
  P0777: explainStuckSolenoid('Pressure control solenoid B', 'on'),
  ...explainFaultSeries('P0840', {
    name: 'Transmission fluid pressure sensor',
    purpose: 'This sensor measures the pressure that clamps the clutches.',
    symptom: 'Shifts may be harsh.',
    causes: ['Low fluid', 'A failed pressure switch'],
    urgency: 'medium',
  }),
  P0868: {
    title: 'Transmission fluid pressure low',
    meaning: "There isn't enough pressure to hold the clutches or belt, so they can slip and burn.",
    causes: ['Low fluid or a leak', 'A clogged filter', 'A worn pump'],
    urgency: 'high',
  },
};
