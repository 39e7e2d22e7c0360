import { explainFault, explainFaultSeries, type Part } from './circuits';
import { explainNumberedSeries, type CodeExplanation, type CodeTable } from './explanation';

function describeInjector(cylinder: number): Part {
  return {
    name: `Cylinder ${cylinder} injector`,
    purpose: 'This injector sprays fuel for its cylinder.',
    symptom: 'The engine may shake and lose power.',
    causes: ['A failed injector coil'],
    urgency: 'high',
  };
}

function explainWeakCylinder(cylinder: number): CodeExplanation {
  return {
    title: `Cylinder ${cylinder} is out of balance`,
    meaning: "This cylinder isn't making the same power as the others. The idle may be rough.",
    causes: ['A clogged or worn injector', 'Low compression'],
    urgency: 'medium',
  };
}

export const FUEL_CODES: CodeTable = {
  P0087: {
    title: 'Fuel pressure too low',
    meaning:
      "The injectors aren't getting enough pressure. The engine can run dangerously lean under load.",
    causes: [
      'A weak fuel pump',
      'A clogged fuel filter',
      'A worn high-pressure pump or cam follower',
    ],
    urgency: 'high',
  },
  P0088: {
    title: 'Fuel pressure too high',
    meaning: 'Pressure in the fuel rail is over its limit. The engine may run rich or cut out.',
    causes: ['A stuck pressure regulator', 'A kinked return line', 'A failed pressure sensor'],
    urgency: 'high',
  },
  ...explainFaultSeries(
    'P0089',
    {
      name: 'Fuel pressure regulator',
      purpose: 'This valve sets the pressure in the fuel rail.',
      symptom: 'The engine may start poorly or lose power.',
      causes: ['A worn or sticking regulator'],
      urgency: 'high',
    },
    ['response', 'open', 'low', 'high'],
  ),
  P0093: {
    title: 'Large fuel leak',
    meaning: 'Fuel pressure is dropping as if fuel were escaping. Leaking fuel is a fire risk.',
    causes: ['A cracked fuel line or loose fitting', 'An injector stuck open'],
    urgency: 'critical',
  },
  ...explainFaultSeries('P0180', {
    name: 'Fuel temperature sensor',
    purpose: 'This sensor measures how warm the fuel is.',
    symptom: 'You are unlikely to feel a difference.',
    causes: ['A failed fuel temperature sensor'],
    urgency: 'low',
  }),
  ...explainFaultSeries('P0190', {
    name: 'Fuel rail pressure sensor',
    purpose: 'This sensor measures the fuel pressure at the injectors.',
    symptom: 'The engine may start poorly or go into limp mode.',
    causes: ['A failed pressure sensor', 'A weak pump or clogged filter'],
    urgency: 'high',
  }),
  P0200: {
    title: 'Injector circuit fault',
    meaning: 'At least one fuel injector has an electrical fault. The engine may misfire or stall.',
    causes: ['A chafed injector harness', 'A failed injector'],
    urgency: 'high',
  },
  ...explainNumberedSeries({ firstCode: 'P0201', count: 12 }, cylinder =>
    explainFault(describeInjector(cylinder), 'circuit'),
  ),
  ...explainFaultSeries(
    'P0230',
    {
      name: 'Fuel pump power supply',
      purpose: 'This circuit powers the pump in the fuel tank.',
      symptom: 'The engine may stall or refuse to start.',
      causes: ['A failed fuel pump relay or fuse', 'A worn fuel pump'],
      urgency: 'high',
    },
    ['circuit', 'low', 'high', 'intermittent'],
  ),
  ...explainNumberedSeries({ firstCode: 'P0261', count: 8, step: 3 }, cylinder =>
    explainFault(describeInjector(cylinder), 'low'),
  ),
  ...explainNumberedSeries({ firstCode: 'P0262', count: 8, step: 3 }, cylinder =>
    explainFault(describeInjector(cylinder), 'high'),
  ),
  ...explainNumberedSeries({ firstCode: 'P0263', count: 8, step: 3 }, explainWeakCylinder),
  ...explainFaultSeries('P0460', {
    name: 'Fuel level sensor',
    purpose: 'This float in the tank drives the fuel gauge.',
    symptom: "Don't trust the gauge until it's fixed.",
    causes: ['A worn or stuck fuel sender'],
    urgency: 'low',
  }),
  ...explainFaultSeries(
    'P0627',
    {
      name: 'Fuel pump control',
      purpose: 'This circuit switches the fuel pump on and sets its speed.',
      symptom: 'The engine may stall or refuse to start.',
      causes: ['A failed pump control module or relay'],
      urgency: 'high',
    },
    ['open', 'low', 'high'],
  ),
};
