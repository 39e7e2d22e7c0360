import { explainFault, explainFaultSeries, FOUR_SENSOR_FAULTS, type Part } from './circuits';
import { explainNumberedSeries, type CodeTable } from './explanation';

function describeFan(fan: number): Part {
  return {
    name: `Cooling fan ${fan}`,
    purpose: 'This fan pulls air through the radiator at low speed.',
    symptom: 'The engine can overheat in traffic.',
    causes: ['A failed fan relay or fuse', 'A worn fan motor'],
    urgency: 'high',
  };
}

export const COOLING_AND_OIL_CODES: CodeTable = {
  ...explainFaultSeries('P0115', {
    name: 'Coolant temperature sensor',
    purpose: 'This sensor tells the computer how warm the engine is.',
    symptom: 'Starts may be hard, and the temperature gauge may be wrong.',
    causes: ['A failed coolant sensor', 'Low coolant or trapped air'],
    urgency: 'medium',
  }),
  P0125: {
    title: 'Engine too slow to warm up',
    meaning: 'The engine stays too cold for the computer to start fine-tuning the fuel.',
    causes: ['A thermostat stuck open', 'Low coolant', 'A failed coolant sensor'],
    urgency: 'low',
  },
  P0128: {
    title: 'Engine running too cool',
    meaning:
      "The coolant doesn't reach the thermostat's normal temperature. The heater may be weak and fuel use higher.",
    causes: ['A thermostat stuck open, or a low-temperature one', 'A failed coolant sensor'],
    urgency: 'low',
  },
  P0217: {
    title: 'Engine overheating',
    meaning:
      "The coolant got hotter than is safe. Let the engine cool, and never open the cap while it's hot.",
    causes: ['Low coolant or a leak', 'A thermostat stuck closed', 'A failed fan or water pump'],
    urgency: 'critical',
  },
  P0219: {
    title: 'Engine over-revved',
    meaning:
      'The engine spun past its limit. Have it checked at once if it now ticks or runs roughly.',
    causes: ['A downshift into too low a gear', 'A faulty engine speed signal'],
    urgency: 'medium',
  },
  ...explainFaultSeries('P0195', {
    name: 'Oil temperature sensor',
    purpose: 'This sensor measures how hot the engine oil is.',
    symptom: 'The oil temperature readout may be wrong.',
    causes: ['A failed oil temperature sensor'],
    urgency: 'low',
  }),
  P0298: {
    title: 'Engine oil too hot',
    meaning: 'The oil got hot enough to stop protecting the bearings. Let the engine cool.',
    causes: ['Long, hard driving without enough oil cooling', 'Low oil', 'A cooling system fault'],
    urgency: 'critical',
  },
  ...explainNumberedSeries({ firstCode: 'P0480', count: 3 }, fan =>
    explainFault(describeFan(fan), 'circuit'),
  ),
  ...explainFaultSeries(
    'P0520',
    {
      name: 'Oil pressure sensor',
      purpose: "This sensor watches the engine's oil pressure.",
      symptom: 'Check the oil now, and stop if the engine ticks or knocks.',
      causes: ['A failed or leaking pressure sensor', 'Low oil or a worn oil pump'],
      urgency: 'high',
    },
    FOUR_SENSOR_FAULTS,
  ),
  P0524: {
    title: 'Oil pressure too low',
    meaning:
      "The engine isn't getting enough oil pressure. Running it like this can destroy it in minutes.",
    causes: ['Low oil', 'A blocked pickup or worn oil pump', 'Worn bearings'],
    urgency: 'critical',
  },
  ...explainFaultSeries(
    'P0597',
    {
      name: 'Thermostat heater',
      purpose: 'This heater lets the computer open the thermostat early.',
      symptom: 'The engine may run warmer than usual.',
      causes: ['A failed electronic thermostat', 'Coolant in its connector'],
      urgency: 'medium',
    },
    ['open', 'low', 'high'],
  ),
  P2181: {
    title: 'Cooling system not performing',
    meaning:
      'The engine runs cooler or hotter than the computer expects. Watch the temperature gauge.',
    causes: ['A sticking thermostat', 'Low coolant', 'A worn water pump'],
    urgency: 'medium',
  },
};
