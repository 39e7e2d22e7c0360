import { type CodeExplanation, type CodeTable } from './explanation';

function explainLeanMixture(bank: number, condition = ''): CodeExplanation {
  return {
    title: `Running lean${condition} (bank ${bank})`,
    meaning:
      'The engine gets too much air or too little fuel, more than the computer can correct. Avoid full throttle, because a lean engine runs hot.',
    causes: [
      'A vacuum or intake leak',
      'A dirty airflow sensor, or a new intake without a tune',
      'A weak fuel pump or clogged injectors',
    ],
    urgency: 'medium',
  };
}

function explainRichMixture(bank: number, condition = ''): CodeExplanation {
  return {
    title: `Running rich${condition} (bank ${bank})`,
    meaning:
      'The engine gets too much fuel or too little air. That wastes fuel and wears out the catalytic converter.',
    causes: [
      'A leaking injector or high fuel pressure',
      'A dirty airflow sensor or air filter',
      'A purge valve stuck open',
    ],
    urgency: 'medium',
  };
}

function explainFuelTrim(bank: number): CodeExplanation {
  return {
    title: `Fuel mixture out of range (bank ${bank})`,
    meaning: 'The computer has run out of room to correct the air and fuel mixture.',
    causes: ['A vacuum leak', 'A failing airflow or oxygen sensor'],
    urgency: 'medium',
  };
}

function explainCatalystTrim(mixture: 'lean' | 'rich', bank: number): CodeExplanation {
  return {
    title: `Exhaust too ${mixture} after the converter (bank ${bank})`,
    meaning: `The rear oxygen sensor keeps reading ${mixture}, even after the computer adjusts the fuel.`,
    causes: [
      'An exhaust leak near an oxygen sensor',
      'A worn oxygen sensor',
      'A worn or high-flow catalytic converter',
    ],
    urgency: 'low',
  };
}

export const MIXTURE_CODES: CodeTable = {
  P0170: explainFuelTrim(1),
  P0171: explainLeanMixture(1),
  P0172: explainRichMixture(1),
  P0173: explainFuelTrim(2),
  P0174: explainLeanMixture(2),
  P0175: explainRichMixture(2),
  P2096: explainCatalystTrim('lean', 1),
  P2097: explainCatalystTrim('rich', 1),
  P2098: explainCatalystTrim('lean', 2),
  P2099: explainCatalystTrim('rich', 2),
  P2177: explainLeanMixture(1, ' above idle'),
  P2178: explainRichMixture(1, ' above idle'),
  P2179: explainLeanMixture(2, ' above idle'),
  P2180: explainRichMixture(2, ' above idle'),
  P2187: explainLeanMixture(1, ' at idle'),
  P2188: explainRichMixture(1, ' at idle'),
  P2189: explainLeanMixture(2, ' at idle'),
  P2190: explainRichMixture(2, ' at idle'),
};
