import { explainFaultSeries, type Part } from './circuits';
import { type CodeExplanation, type CodeTable } from './explanation';

function describeThrottleSensor(letter: string): Part {
  return {
    name: `Throttle position sensor ${letter}`,
    purpose: 'This is one of the sensors that track the throttle or its pedal.',
    symptom: 'The car may surge or drop into limp mode.',
    causes: ['A worn sensor in the throttle body or pedal'],
    urgency: 'high',
  };
}

function describePedalSensor(letter: string): Part {
  return {
    name: `Pedal position sensor ${letter}`,
    purpose: 'This sensor reports how far you press the accelerator.',
    symptom: 'The pedal may respond weakly or not at all.',
    causes: ['A worn sensor in the pedal assembly'],
    urgency: 'high',
  };
}

function explainStuckThrottle(position: 'open' | 'closed'): CodeExplanation {
  return {
    title: `Throttle stuck ${position}`,
    meaning:
      "The throttle plate doesn't move when told to, so the computer limits power or shuts the engine off.",
    causes: ['Carbon or ice in the throttle body', 'A failed throttle motor or return spring'],
    urgency: 'critical',
  };
}

export const THROTTLE_CODES: CodeTable = {
  ...explainFaultSeries('P0120', describeThrottleSensor('A')),
  ...explainFaultSeries('P0220', describeThrottleSensor('B')),
  P0505: {
    title: 'Idle control fault',
    meaning: "The computer can't hold a steady idle. The engine may stall when you stop.",
    causes: ['A dirty or failed idle air valve', 'A vacuum leak'],
    urgency: 'medium',
  },
  P0506: {
    title: 'Idle too low',
    meaning: 'The engine idles more slowly than it should and may shake or stall.',
    causes: [
      'A dirty throttle body',
      'A clogged air filter',
      'Idle not relearned after a battery change',
    ],
    urgency: 'low',
  },
  P0507: {
    title: 'Idle too high',
    meaning: 'The engine idles faster than it should, usually because extra air is getting in.',
    causes: ['A vacuum leak', 'A sticking throttle plate', 'A failed PCV valve'],
    urgency: 'low',
  },
  ...explainFaultSeries(
    'P2100',
    {
      name: 'Throttle motor',
      purpose: 'This motor opens the throttle as you press the pedal.',
      symptom: 'The car will likely be in limp mode.',
      causes: ['A dirty or failed throttle body'],
      urgency: 'high',
    },
    ['open', 'response', 'low', 'high'],
  ),
  P2111: explainStuckThrottle('open'),
  P2112: explainStuckThrottle('closed'),
  P2118: {
    title: 'Throttle motor current is off',
    meaning: 'The throttle motor draws too much or too little current. Power will be limited.',
    causes: ['A blown throttle fuse or weak battery', 'A binding throttle plate'],
    urgency: 'high',
  },
  P2119: {
    title: 'Throttle body not responding properly',
    meaning: "The throttle plate isn't where the computer put it. Power will be limited.",
    causes: ['Carbon in the throttle body', 'Worn throttle gears'],
    urgency: 'high',
  },
  ...explainFaultSeries('P2120', describePedalSensor('D')),
  ...explainFaultSeries('P2125', describePedalSensor('E')),
  P2135: {
    title: 'Throttle sensors A and B disagree',
    meaning:
      'The two sensors that track the throttle give different positions, so the computer limits power.',
    causes: ['A worn throttle body', 'A loose or corroded connector'],
    urgency: 'high',
  },
  P2138: {
    title: 'Pedal sensors D and E disagree',
    meaning:
      'The two sensors in the accelerator give different positions, so the computer limits power.',
    causes: ['A worn pedal assembly', 'Moisture in the pedal connector'],
    urgency: 'high',
  },
};
