import { type CodeExplanation, type CodeTable } from './explanation';

function explainLostModule(moduleName: string, symptom: string): CodeExplanation {
  return {
    title: `Lost contact with the ${moduleName}`,
    meaning: `The car's other computers can't hear the ${moduleName}. ${symptom}`,
    causes: [
      'A weak battery, blown fuse or bad ground',
      'Damaged network wiring',
      'A failed module',
    ],
    urgency: 'high',
  };
}

export const NETWORK_CODES: CodeTable = {
  P0600: {
    title: 'Computer link fault',
    meaning: "Messages between the car's computers are getting lost.",
    causes: ['A bad ground or weak battery', 'Damaged network wiring'],
    urgency: 'medium',
  },
  U0001: {
    title: 'High-speed network fault',
    meaning:
      "The main CAN network that links the car's computers isn't working reliably. Many warning lights may come on.",
    causes: ['Damaged or wet network wiring', 'A badly wired accessory', 'A weak battery'],
    urgency: 'high',
  },
  U0073: {
    title: 'Network bus shut down',
    meaning: "A computer left the car's network after too many errors.",
    causes: ['Shorted network wiring', 'A faulty module or plug-in device'],
    urgency: 'high',
  },
  U0100: explainLostModule('engine computer', 'The engine may stall or refuse to start.'),
  U0101: explainLostModule('transmission computer', 'The car may stay in one gear.'),
  U0121: explainLostModule('ABS module', 'The wheels can lock under hard braking.'),
  U0122: explainLostModule('stability control module', 'Stability control may be off.'),
  U0131: explainLostModule('power steering module', 'The steering may turn heavy.'),
  U0140: explainLostModule('body control module', 'Lights, locks and wipers may not work.'),
  U0151: explainLostModule('airbag module', 'The airbags may not deploy in a crash.'),
  U0155: explainLostModule('instrument cluster', 'Gauges and warning lights may be dead.'),
};
