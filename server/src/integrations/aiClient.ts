import { z } from 'zod';
import { HttpError } from '../http/errors.ts';

export const aiClientConfigSchema = z
  .object({
    AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_MODEL: z.string().min(1).optional(),
    AI_API_KEY: z.string().min(1).optional(),
  })
  .refine(config => Boolean(config.AI_BASE_URL) === Boolean(config.AI_MODEL), {
    path: ['AI_MODEL'],
    error: 'must be set together with AI_BASE_URL',
  });

type AiClientConfig = z.output<typeof aiClientConfigSchema>;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatRequest {
  messages: ChatMessage[];
  timeoutMs: number;
}

export interface AiClient {
  /** False if the operator has configured no provider. */
  readonly isAvailable: boolean;
  /** Resolves to the model's reply, which should be JSON but is not validated. */
  completeChat(request: ChatRequest): Promise<string>;
}

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

async function requestCompletion(
  { AI_BASE_URL = '', AI_MODEL, AI_API_KEY }: AiClientConfig,
  { messages, timeoutMs }: ChatRequest,
): Promise<string> {
  const response = await fetch(`${AI_BASE_URL.replace(/\/$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(AI_API_KEY && { Authorization: `Bearer ${AI_API_KEY}` }),
    },
    body: JSON.stringify({ model: AI_MODEL, messages, response_format: { type: 'json_object' } }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    const message = `the AI provider answered with status ${response.status}`;
    throw response.status === 429
      ? new HttpError(503, 'assistant_busy', message)
      : new HttpError(502, 'assistant_failed', message);
  }
  return completionSchema.parse(await response.json()).choices[0].message.content;
}

function convertProviderError(error: unknown, timeoutMs: number): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  return error instanceof Error && error.name === 'TimeoutError'
    ? new HttpError(504, 'assistant_timeout', `the AI provider exceeded timeoutMs ${timeoutMs}`)
    : new HttpError(502, 'assistant_failed', 'the AI provider returned no chat completion');
}

/** A client for any provider that implements the chat-completions API with JSON mode. */
export function createAiClient(config: AiClientConfig): AiClient {
  return {
    isAvailable: config.AI_BASE_URL !== undefined,
    async completeChat(request) {
      try {
        return await requestCompletion(config, request);
      } catch (error) {
        throw convertProviderError(error, request.timeoutMs);
      }
    },
  };
}
