import { z } from 'zod';

export const aiClientConfigSchema = z.object({});

export type AiClient = object;

export function createAiClient(_config: object): AiClient {
  return {};
}
