import type { AiClient, ChatRequest } from '../../src/integrations/aiClient.ts';
import type { AdviceOutput } from '../../src/modules/assistant/prompts.ts';

const GENERAL_SAMPLE: AdviceOutput = {
  text: 'Start with what you feel on every drive. Tires and an alignment change a car more than anything else at the price, and fresh fluids protect whatever comes next.',
  suggestions: [
    { name: 'Max-performance summer tires', category: 'wheels', estimate: 980 },
    { name: 'Performance alignment', category: 'suspension', estimate: 180 },
  ],
};

const SAMPLES_BY_TOPIC: [topic: RegExp, sample: AdviceOutput][] = [
  [
    /^[PCBU][0-3][0-9A-F]{3}$/,
    {
      text: 'This code means different things on different makes. Look it up in the service manual, and have the car checked soon if it runs rough or the light flashes.',
      suggestions: [],
    },
  ],
  [
    /track|brak/i,
    {
      text: 'Brakes give up first on track, so do pads and fluid before adding power. Track pads squeal and need heat, so swap them back for the street.',
      suggestions: [
        { name: 'Track brake pads', category: 'wheels', estimate: 420 },
        { name: 'High-temperature brake fluid', category: 'other', estimate: 65 },
        { name: 'Front brake ducts', category: 'exterior', estimate: 310 },
      ],
    },
  ],
  [
    /handl|corner|steer/i,
    {
      text: 'More front camber and a stiffer rear end cut understeer. Change one thing at a time, and get an alignment afterwards.',
      suggestions: [
        { name: 'Front camber plates', category: 'suspension', estimate: 340 },
        { name: 'Adjustable end links', category: 'suspension', estimate: 150 },
      ],
    },
  ],
  [
    /power|fast|tune/i,
    {
      text: 'Fuel and cooling come before more power. Have the car tuned after each change, and check the emissions rules where you live.',
      suggestions: [
        { name: 'High-flow fuel pump', category: 'engine', estimate: 190 },
        { name: 'Aluminum radiator', category: 'engine', estimate: 380 },
      ],
    },
  ],
];

/** Returns the content of a prepared reply, which says that it is a sample. */
export function buildSampleReply(question: string): string {
  const sample = SAMPLES_BY_TOPIC.find(([topic]) => topic.test(question))?.[1] ?? GENERAL_SAMPLE;
  return JSON.stringify({ ...sample, text: `Sample reply: ${sample.text}` });
}

export class FakeAiClient implements AiClient {
  isAvailable = true;

  async completeChat({ messages }: ChatRequest): Promise<string> {
    return buildSampleReply(messages.at(-1)?.content ?? '');
  }
}
