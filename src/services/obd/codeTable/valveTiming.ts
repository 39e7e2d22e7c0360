import { explainFault, explainFaultSeries, type Part } from './circuits';
import { type CodeExplanation, type CodeTable } from './explanation';

type Camshaft = 'Intake' | 'Exhaust';

function describeSolenoid(camshaft: Camshaft, bank: number): Part {
  return {
    name: `${camshaft} cam timing solenoid`,
    location: `bank ${bank}`,
    purpose: 'This oil valve shifts the camshaft to vary valve timing.',
    symptom: 'Expect a rough idle or less power.',
    causes: ['A failed or sludged solenoid'],
    urgency: 'medium',
  };
}

function describeCamSensor(camshaft: Camshaft, bank: number): Part {
  return {
    name: `${camshaft} camshaft sensor`,
    location: `bank ${bank}`,
    purpose: 'This sensor tells the computer where the camshaft is, to time fuel and spark.',
    symptom: 'The engine may crank for a long time or stall.',
    causes: ['A failed camshaft sensor', 'A stretched timing chain or slipped belt'],
    urgency: 'high',
  };
}

function explainAdvancedCam(camshaft: Camshaft, bank: number): CodeExplanation {
  return {
    title: `${camshaft} cam timing too advanced (bank ${bank})`,
    meaning:
      'The camshaft opens its valves earlier than the computer asks. The engine may idle roughly, rattle or stall.',
    causes: [
      'Low, dirty or wrong-grade oil',
      'A sticking cam timing solenoid',
      'A worn cam phaser',
    ],
    urgency: 'medium',
  };
}

function explainRetardedCam(camshaft: Camshaft, bank: number): CodeExplanation {
  return {
    title: `${camshaft} cam timing too late (bank ${bank})`,
    meaning:
      'The camshaft opens its valves later than the computer asks. The engine may start poorly and feel flat.',
    causes: ['Low or dirty oil', 'A clogged cam timing solenoid', 'A stretched timing chain'],
    urgency: 'medium',
  };
}

function explainCorrelation(camshaft: Camshaft, bank: number): CodeExplanation {
  return {
    title: `${camshaft} cam out of step with the crank (bank ${bank})`,
    meaning:
      'The camshaft and crankshaft no longer line up. If the chain or belt slips further, valves can hit pistons.',
    causes: [
      'A stretched timing chain or a belt that jumped a tooth',
      'A stuck cam phaser or low oil',
      'A failed cam or crank sensor',
    ],
    urgency: 'high',
  };
}

function explainTimingDrift(bank: number): CodeExplanation {
  return {
    title: `Engine timing has drifted (bank ${bank})`,
    meaning:
      'Both camshafts on this bank are out of line with the crankshaft. You may hear a rattle at startup.',
    causes: ['A stretched timing chain', 'A worn tensioner or chain guide'],
    urgency: 'high',
  };
}

export const VALVE_TIMING_CODES: CodeTable = {
  P0008: explainTimingDrift(1),
  P0009: explainTimingDrift(2),
  P0010: explainFault(describeSolenoid('Intake', 1), 'circuit'),
  P0011: explainAdvancedCam('Intake', 1),
  P0012: explainRetardedCam('Intake', 1),
  P0013: explainFault(describeSolenoid('Exhaust', 1), 'circuit'),
  P0014: explainAdvancedCam('Exhaust', 1),
  P0015: explainRetardedCam('Exhaust', 1),
  P0016: explainCorrelation('Intake', 1),
  P0017: explainCorrelation('Exhaust', 1),
  P0018: explainCorrelation('Intake', 2),
  P0019: explainCorrelation('Exhaust', 2),
  P0020: explainFault(describeSolenoid('Intake', 2), 'circuit'),
  P0021: explainAdvancedCam('Intake', 2),
  P0022: explainRetardedCam('Intake', 2),
  P0023: explainFault(describeSolenoid('Exhaust', 2), 'circuit'),
  P0024: explainAdvancedCam('Exhaust', 2),
  P0025: explainRetardedCam('Exhaust', 2),
  P0315: {
    title: 'Crankshaft position not learned',
    meaning:
      "The computer hasn't learned the small quirks of this crankshaft, which it needs to spot misfires.",
    causes: ['No relearn after a new sensor, clutch or computer', 'A damaged trigger wheel'],
    urgency: 'low',
  },
  ...explainFaultSeries('P0335', {
    name: 'Crankshaft sensor',
    purpose: 'This sensor reports engine speed and piston position.',
    symptom: 'The engine may stall without warning or refuse to start.',
    causes: ['A crankshaft sensor that fails when hot', 'A damaged trigger wheel'],
    urgency: 'high',
  }),
  ...explainFaultSeries('P0340', describeCamSensor('Intake', 1)),
  ...explainFaultSeries('P0345', describeCamSensor('Intake', 2)),
  ...explainFaultSeries('P0365', describeCamSensor('Exhaust', 1)),
  ...explainFaultSeries('P0390', describeCamSensor('Exhaust', 2)),
};
