import { ACTUATOR_FAULTS, explainFaultSeries } from './circuits';
import { type CodeExplanation, type CodeTable } from './explanation';

function explainCatalyst(name: string, bank: number): CodeExplanation {
  return {
    title: `${name} below efficiency (bank ${bank})`,
    meaning:
      "The converter isn't cleaning the exhaust as well as it should. The car usually drives normally but will fail an emissions test.",
    causes: [
      'A worn, high-flow or missing converter',
      'An exhaust leak or worn rear oxygen sensor',
      'Damage from misfires or burning oil',
    ],
    urgency: 'low',
  };
}

function explainLowAirFlow(bank: number): CodeExplanation {
  return {
    title: `Secondary air flow too low (bank ${bank})`,
    meaning:
      'Too little fresh air reaches the exhaust after a cold start, so the converter warms up slowly.',
    causes: ['Carbon in the air passages', 'A weak air pump or split hose'],
    urgency: 'low',
  };
}

function explainStuckAirValve(position: 'open' | 'closed', bank: number): CodeExplanation {
  return {
    title: `Secondary air valve stuck ${position} (bank ${bank})`,
    meaning:
      "The valve that lets fresh air into the exhaust on cold starts won't move. Some cars limit power.",
    causes: ['A corroded or carboned valve', 'Water in the air pump'],
    urgency: 'medium',
  };
}

export const EXHAUST_CODES: CodeTable = {
  P0400: {
    title: 'EGR flow fault',
    meaning:
      'The amount of exhaust fed back into the engine is wrong. It may ping or idle roughly.',
    causes: ['Carbon in the EGR valve or passages', 'A cracked vacuum hose'],
    urgency: 'medium',
  },
  P0401: {
    title: 'EGR flow too low',
    meaning: 'Too little exhaust is fed back to cool combustion. The engine may ping under load.',
    causes: [
      'Carbon blocking the EGR passages',
      'An EGR valve stuck closed',
      'A failed flow sensor',
    ],
    urgency: 'medium',
  },
  P0402: {
    title: 'EGR flow too high',
    meaning: 'Too much exhaust is fed back into the engine. It may stumble or stall at idle.',
    causes: ['An EGR valve stuck open', 'A failed flow sensor'],
    urgency: 'medium',
  },
  ...explainFaultSeries(
    'P0403',
    {
      name: 'EGR valve',
      purpose: 'This valve feeds some exhaust back into the engine to cut emissions.',
      symptom: 'The idle may be rough.',
      causes: ['A failed or carboned EGR valve'],
      urgency: 'medium',
    },
    ['circuit', 'response'],
  ),
  ...explainFaultSeries(
    'P0405',
    {
      name: 'EGR position sensor',
      purpose: 'This sensor reports how far the EGR valve is open.',
      symptom: 'The engine may hesitate.',
      causes: ['A failed sensor in the EGR valve'],
      urgency: 'medium',
    },
    ['low', 'high'],
  ),
  P0410: {
    title: 'Secondary air system fault',
    meaning: "The system that blows fresh air into the exhaust on cold starts isn't working.",
    causes: ['A seized or waterlogged air pump', 'A blown fuse or failed relay'],
    urgency: 'low',
  },
  P0411: {
    title: 'Secondary air flow is wrong',
    meaning: 'The wrong amount of fresh air reaches the exhaust after a cold start.',
    causes: ['A split air hose', 'A stuck check valve', 'A weak air pump'],
    urgency: 'low',
  },
  ...explainFaultSeries(
    'P0412',
    {
      name: 'Secondary air valve',
      purpose: 'This valve lets fresh air into the exhaust on cold starts.',
      symptom: 'Cold-start emissions go up.',
      causes: ['A failed valve solenoid'],
      urgency: 'low',
    },
    ['circuit', 'open', 'shorted'],
  ),
  P0420: explainCatalyst('Catalytic converter', 1),
  P0421: explainCatalyst('Front catalytic converter', 1),
  P0430: explainCatalyst('Catalytic converter', 2),
  P0431: explainCatalyst('Front catalytic converter', 2),
  P0491: explainLowAirFlow(1),
  P0492: explainLowAirFlow(2),
  ...explainFaultSeries(
    'P0544',
    {
      name: 'Exhaust temperature sensor',
      location: 'bank 1, sensor 1',
      purpose: 'This sensor guards the turbo and converter against too much heat.',
      symptom: 'Power may be limited.',
      causes: ['A heat-damaged sensor'],
      urgency: 'medium',
    },
    ACTUATOR_FAULTS,
  ),
  P2002: {
    title: 'Particulate filter below efficiency (bank 1)',
    meaning: "The diesel soot filter isn't trapping as much as it should.",
    causes: ['A cracked or missing filter', 'A failed pressure sensor or split hose'],
    urgency: 'medium',
  },
  P2440: explainStuckAirValve('open', 1),
  P2441: explainStuckAirValve('closed', 1),
  P2442: explainStuckAirValve('open', 2),
  P2443: explainStuckAirValve('closed', 2),
  P2463: {
    title: 'Particulate filter clogged with soot',
    meaning: 'The diesel soot filter is too full to clean itself. The car may go into limp mode.',
    causes: ['Many short trips', 'A failed pressure or temperature sensor'],
    urgency: 'high',
  },
};
