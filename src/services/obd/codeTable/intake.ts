import { ACTUATOR_FAULTS, explainFaultSeries } from './circuits';
import { type CodeExplanation, type CodeTable } from './explanation';

function explainStuckFlaps(position: 'open' | 'closed', bank: number): CodeExplanation {
  return {
    title: `Intake runner flaps stuck ${position} (bank ${bank})`,
    meaning:
      "The flaps that shape airflow inside the intake manifold won't move. The engine may feel weak in part of the rev range.",
    causes: [
      'Carbon buildup on the flaps',
      'A broken linkage or actuator',
      'Flaps removed without a matching tune',
    ],
    urgency: 'medium',
  };
}

export const INTAKE_CODES: CodeTable = {
  P0068: {
    title: "Airflow doesn't match the throttle",
    meaning:
      "The measured air doesn't fit how far the throttle is open. The car may stall or limit its power.",
    causes: [
      'A vacuum leak or split intake hose',
      'A dirty throttle body',
      'A dirty airflow sensor',
    ],
    urgency: 'medium',
  },
  ...explainFaultSeries('P0070', {
    name: 'Outside air temperature sensor',
    purpose: 'This sensor measures the outside temperature.',
    symptom: 'The dash readout and the A/C may be off.',
    causes: ['A sensor damaged behind the front bumper'],
    urgency: 'low',
  }),
  ...explainFaultSeries('P0095', {
    name: 'Second intake air temperature sensor',
    purpose: 'This sensor measures the intake air further along, usually after the intercooler.',
    symptom: 'Power may be cut back.',
    causes: ['An oily or failed sensor'],
    urgency: 'low',
  }),
  ...explainFaultSeries('P0100', {
    name: 'Mass airflow sensor',
    purpose: 'This sensor measures incoming air so that the computer can match the fuel.',
    symptom: 'The engine may hesitate, surge or stall.',
    causes: [
      'A dirty or failed airflow sensor',
      'An intake leak, or an aftermarket intake without a tune',
    ],
    urgency: 'medium',
  }),
  ...explainFaultSeries('P0105', {
    name: 'Manifold pressure sensor',
    purpose: 'This sensor measures intake pressure to judge engine load.',
    symptom: 'Expect hesitation or a rough idle.',
    causes: ['A dirty or failed MAP sensor', 'A cracked vacuum hose'],
    urgency: 'medium',
  }),
  ...explainFaultSeries('P0110', {
    name: 'Intake air temperature sensor',
    purpose: 'This sensor measures how warm the incoming air is.',
    symptom: 'Cold starts and fuel economy may suffer a little.',
    causes: [
      'A failed sensor, often part of the airflow sensor',
      'A plug disturbed during an air filter change',
    ],
    urgency: 'low',
  }),
  P2004: explainStuckFlaps('open', 1),
  P2005: explainStuckFlaps('open', 2),
  P2006: explainStuckFlaps('closed', 1),
  P2007: explainStuckFlaps('closed', 2),
  ...explainFaultSeries(
    'P2008',
    {
      name: 'Intake runner actuator',
      location: 'bank 1',
      purpose: 'This actuator moves the flaps inside the intake manifold.',
      symptom: 'Low-end torque may drop.',
      causes: ['A failed actuator motor or solenoid'],
      urgency: 'medium',
    },
    ACTUATOR_FAULTS,
  ),
  ...explainFaultSeries('P2014', {
    name: 'Intake runner position sensor',
    location: 'bank 1',
    purpose: 'This sensor reports where the intake manifold flaps are.',
    symptom: 'Low-end torque may drop.',
    causes: ['A worn flap linkage', 'A failed position sensor'],
    urgency: 'medium',
  }),
  P2279: {
    title: 'Air leak in the intake',
    meaning:
      'Air is getting in past the airflow sensor. You may hear a hiss and notice a high or hunting idle.',
    causes: ['A torn PCV valve or hose', 'A loose intake clamp', 'A leaking manifold gasket'],
    urgency: 'medium',
  },
};
