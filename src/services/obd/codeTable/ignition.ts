import { explainFault, explainFaultSeries, SPEED_SENSOR_FAULTS, type Part } from './circuits';
import { explainNumberedSeries, type CodeExplanation, type CodeTable } from './explanation';

function explainMisfire(cylinder: number): CodeExplanation {
  return {
    title: `Cylinder ${cylinder} misfire`,
    meaning: `Cylinder ${cylinder} isn't burning its fuel every time, so the engine shakes and loses power. If the check-engine light flashes, pull over: raw fuel can ruin the catalytic converter.`,
    causes: [
      'A worn spark plug or failed ignition coil',
      'A clogged injector',
      'A vacuum leak or low compression',
    ],
    urgency: 'high',
  };
}

function describeKnockSensor(sensor: number): Part {
  return {
    name: `Knock sensor ${sensor}`,
    purpose: 'This sensor listens for detonation so that the computer can back off the timing.',
    symptom: "Power drops, and hard driving is risky until it's fixed.",
    causes: ['A failed or wrongly torqued knock sensor'],
    urgency: 'medium',
  };
}

function describeCoil(ordinal: number): Part {
  return {
    name: `Ignition coil ${'ABCDEFGH'.charAt(ordinal - 1)}`,
    purpose: `This coil makes the spark, on most engines for cylinder ${ordinal}.`,
    symptom: 'Expect a misfire.',
    causes: ['A failed ignition coil', 'Oil or water in the spark plug well'],
    urgency: 'high',
  };
}

function describeGlowPlug(cylinder: number): Part {
  return {
    name: `Cylinder ${cylinder} glow plug`,
    purpose: 'This plug preheats a diesel cylinder for cold starts.',
    symptom: 'Cold starts may be slow and smoky.',
    causes: ['A burned-out glow plug'],
    urgency: 'low',
  };
}

export const IGNITION_CODES: CodeTable = {
  P0300: {
    title: 'Random or multiple misfires',
    meaning:
      "Several cylinders aren't burning their fuel every time. If the check-engine light flashes, pull over: raw fuel can ruin the catalytic converter.",
    causes: ['Worn spark plugs or coils', 'A vacuum leak', 'Low fuel pressure or bad fuel'],
    urgency: 'high',
  },
  ...explainNumberedSeries({ firstCode: 'P0301', count: 12 }, explainMisfire),
  P0316: {
    title: 'Misfire at startup',
    meaning: 'The engine misfired in its first moments of running.',
    causes: [
      'Worn spark plugs',
      'Fuel pressure bleeding off while parked',
      'Coolant seeping into a cylinder',
    ],
    urgency: 'medium',
  },
  ...explainFaultSeries(
    'P0320',
    {
      name: 'Ignition engine speed pickup',
      purpose: 'This pickup tells the ignition how fast the engine turns.',
      symptom: 'The engine may stall or refuse to start.',
      causes: ['A failed crank sensor or distributor pickup'],
      urgency: 'high',
    },
    SPEED_SENSOR_FAULTS,
  ),
  P0324: {
    title: 'Knock control fault',
    meaning:
      'The system that guards against detonation failed its self-test, so power is cut back.',
    causes: ['A failed knock sensor or its wiring', 'Mechanical noise in the engine'],
    urgency: 'medium',
  },
  ...explainFaultSeries('P0325', describeKnockSensor(1)),
  ...explainFaultSeries('P0330', describeKnockSensor(2)),
  P0350: {
    title: 'Ignition coil circuit fault',
    meaning: 'At least one ignition coil has an electrical fault. Expect a misfire.',
    causes: ['A failed ignition coil', 'A damaged coil harness'],
    urgency: 'high',
  },
  ...explainNumberedSeries({ firstCode: 'P0351', count: 8 }, ordinal =>
    explainFault(describeCoil(ordinal), 'circuit'),
  ),
  P0380: {
    title: 'Glow plug circuit fault',
    meaning: "The diesel preheating circuit isn't working, so cold starts may be hard.",
    causes: ['Burned-out glow plugs', 'A failed relay or fuse'],
    urgency: 'low',
  },
  P0670: {
    title: 'Glow plug module circuit fault',
    meaning: "The module that powers the glow plugs doesn't respond, so cold starts may be hard.",
    causes: ['A failed glow plug module', 'A blown main fuse'],
    urgency: 'low',
  },
  ...explainNumberedSeries({ firstCode: 'P0671', count: 8 }, cylinder =>
    explainFault(describeGlowPlug(cylinder), 'circuit'),
  ),
};
