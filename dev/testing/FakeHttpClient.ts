import type { AxiosRequestConfig } from 'axios';
import { createApiError } from '../../src/services/api/apiError';
import type { HttpClient } from '../../src/services/api/httpClient';

export type RequestHandlers = Record<string, (config: AxiosRequestConfig) => unknown>;

/** Answers from `handlers`, which are keyed as in `GET /me`. Any other request is a network error. */
export class FakeHttpClient implements HttpClient {
  readonly requests: (AxiosRequestConfig & { route: string })[] = [];

  constructor(readonly handlers: RequestHandlers) {}

  async sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const route = `${config.method ?? 'GET'} ${config.url}`;
    this.requests.push({ ...config, route });
    const handler = this.handlers[route];
    if (!handler) {
      throw createApiError({
        status: 0,
        code: 'network_error',
        message: `no handler for ${route}`,
      });
    }
    return (await handler(config)) as Result;
  }

  getAccessToken(): string {
    return 'access-token';
  }

  async refreshTokens(): Promise<void> {}
}

export function createRefusal(
  status: number,
  code: string,
  fieldErrors?: Record<string, string>,
): () => never {
  return () => {
    throw createApiError({ status, code, message: code, fieldErrors });
  };
}
