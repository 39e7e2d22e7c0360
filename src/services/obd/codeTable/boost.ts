import { ACTUATOR_FAULTS, explainFaultSeries, FOUR_SENSOR_FAULTS } from './circuits';
import { type CodeTable } from './explanation';

export const BOOST_CODES: CodeTable = {
  ...explainFaultSeries(
    'P0033',
    {
      name: 'Boost bypass valve',
      purpose: 'This valve releases boost when you lift off the throttle.',
      symptom: 'You may hear flutter or lose boost.',
      causes: ['A failed diverter valve', 'An aftermarket blow-off valve left unplugged'],
      urgency: 'medium',
    },
    ACTUATOR_FAULTS,
  ),
  ...explainFaultSeries(
    'P0045',
    {
      name: 'Boost control solenoid',
      purpose: 'This part regulates how much boost the turbo or supercharger makes.',
      symptom: 'Boost may be weak or spike.',
      causes: ['A failed solenoid or actuator', 'Sticking turbo vanes'],
      urgency: 'medium',
    },
    ['open', 'response', 'low', 'high'],
  ),
  P0234: {
    title: 'Too much boost',
    meaning:
      'Boost went past the safe limit. Repeated overboost can break pistons or lift a head gasket.',
    causes: [
      'A stuck wastegate or a split control hose',
      'A free-flowing exhaust without a matching tune',
      'A failed boost solenoid',
    ],
    urgency: 'high',
  },
  ...explainFaultSeries(
    'P0235',
    {
      name: 'Boost pressure sensor',
      purpose: 'This sensor measures the pressure from the turbo or supercharger.',
      symptom: 'Boost will be limited.',
      causes: ['An oily or failed boost sensor'],
      urgency: 'medium',
    },
    FOUR_SENSOR_FAULTS,
  ),
  ...explainFaultSeries(
    'P0243',
    {
      name: 'Wastegate solenoid',
      purpose: 'This part works the wastegate, which caps boost.',
      symptom: 'Boost may be weak or spike.',
      causes: ['A failed solenoid or actuator'],
      urgency: 'medium',
    },
    ['circuit', 'response', 'low', 'high'],
  ),
  P0299: {
    title: 'Too little boost',
    meaning: 'The turbo or supercharger makes less pressure than requested, so the car feels slow.',
    causes: [
      'A leaking charge pipe or intercooler',
      'A torn diverter valve or loose wastegate',
      'A worn turbo',
    ],
    urgency: 'medium',
  },
  P2261: {
    title: 'Boost bypass valve sticking',
    meaning: "The valve that releases boost doesn't open or seal as it should.",
    causes: ['A torn diverter valve diaphragm', 'An aftermarket valve with the wrong spring'],
    urgency: 'medium',
  },
  P2262: {
    title: 'No boost detected',
    meaning: 'The computer sees no pressure from the turbo or supercharger at all.',
    causes: ['A charge pipe that has blown off', 'A seized turbo'],
    urgency: 'high',
  },
  P2263: {
    title: 'Boost system not performing',
    meaning: "Boost doesn't follow what the computer asks for. Power may come and go.",
    causes: ['A boost leak', 'A sticking wastegate or vanes', 'Worn turbo bearings'],
    urgency: 'medium',
  },
};
