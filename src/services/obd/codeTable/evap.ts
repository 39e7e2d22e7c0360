import { explainFaultSeries, type Part } from './circuits';
import { type CodeTable } from './explanation';

const PURGE_VALVE: Part = {
  name: 'Fuel vapor purge valve',
  purpose: 'This valve lets stored fuel vapor into the engine to be burned.',
  symptom: 'The engine may be hard to start after a fill-up.',
  causes: ['A failed purge valve'],
  urgency: 'low',
};

const VENT_VALVE: Part = {
  name: 'Fuel vapor vent valve',
  purpose: 'This valve lets the fuel tank breathe and seals it for leak tests.',
  symptom: 'The pump may keep clicking off when you refuel.',
  causes: ['A vent valve that has failed or is clogged with dirt'],
  urgency: 'low',
};

export const EVAP_CODES: CodeTable = {
  P0440: {
    title: 'Fuel vapor system fault',
    meaning: 'The system that traps fumes from the fuel tank failed its self-test.',
    causes: ['A loose or worn gas cap', 'A cracked vapor hose', 'A failed purge or vent valve'],
    urgency: 'low',
  },
  P0441: {
    title: 'Fuel vapor purge flow is wrong',
    meaning: "Stored fuel vapor isn't flowing to the engine when and how it should.",
    causes: ['A stuck purge valve', 'A cracked or blocked purge hose'],
    urgency: 'low',
  },
  P0442: {
    title: 'Small fuel vapor leak',
    meaning: 'Fumes are escaping from the fuel tank system through a small opening.',
    causes: ['A worn gas cap seal', 'A cracked vapor hose', "A vent valve that doesn't seal"],
    urgency: 'low',
  },
  ...explainFaultSeries('P0443', PURGE_VALVE, ['circuit', 'open', 'shorted']),
  ...explainFaultSeries('P0446', VENT_VALVE, ['circuit', 'open', 'shorted', 'circuit']),
  ...explainFaultSeries('P0450', {
    name: 'Fuel tank pressure sensor',
    purpose: 'This sensor lets the car test its fuel tank for vapor leaks.',
    symptom: 'The car should drive normally.',
    causes: ['A failed tank pressure sensor', 'A blocked vent'],
    urgency: 'low',
  }),
  P0455: {
    title: 'Large fuel vapor leak',
    meaning: "The fuel tank system can't hold any pressure. You may smell fuel.",
    causes: [
      'A loose or missing gas cap',
      'A disconnected vapor hose',
      'A purge or vent valve stuck open',
    ],
    urgency: 'low',
  },
  P0456: {
    title: 'Very small fuel vapor leak',
    meaning: 'Fumes are escaping from the fuel tank system through a pinhole.',
    causes: ['A dry or dirty gas cap seal', 'A hairline crack in a hose', 'A seeping purge valve'],
    urgency: 'low',
  },
  P0457: {
    title: 'Gas cap loose or off',
    meaning:
      'A vapor leak appeared right after a fill-up. Tighten the cap, and the light should go out in a few drives.',
    causes: ['A loose or missing gas cap', 'A rusty filler neck'],
    urgency: 'low',
  },
  ...explainFaultSeries('P0458', PURGE_VALVE, ['low', 'high']),
  P0496: {
    title: 'Fuel vapor purge flow too high',
    meaning:
      "The engine pulls in fuel vapor when it shouldn't. It may be hard to start after a fill-up.",
    causes: ['A purge valve stuck open', 'A failed tank pressure sensor'],
    urgency: 'low',
  },
  P0497: {
    title: 'Fuel vapor purge flow too low',
    meaning: 'Too little stored fuel vapor reaches the engine.',
    causes: ['A purge valve stuck closed', 'A blocked hose or charcoal canister'],
    urgency: 'low',
  },
  ...explainFaultSeries('P0498', VENT_VALVE, ['low', 'high']),
  ...explainFaultSeries(
    'P2400',
    {
      name: 'Vapor leak detection pump',
      purpose: 'This small pump tests the fuel tank for leaks.',
      symptom: 'The car should drive normally.',
      causes: ['A failed leak detection pump'],
      urgency: 'low',
    },
    ['open', 'low', 'high'],
  ),
};
