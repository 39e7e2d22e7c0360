import axios, { isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { ConnectivityService } from '../../platform/device';
import type { SessionManager } from '../session/SessionManager';
import { createApiError, isApiError, type ApiError } from './apiError';
import type { components } from './generated/components';

type Session = components['schemas']['Session'];

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSPORT_ERROR_CODES: Record<string, string> = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

export interface HttpClient {
  /** Resolves to the response body, or rejects with an ApiError. */
  sendRequest<Result>(config: AxiosRequestConfig): Promise<Result>;
  getAccessToken(): string | undefined;
  /** Concurrent calls share one request. A refusal ends the session. */
  refreshTokens(): Promise<void>;
}

interface HttpClientOptions {
  apiUrl: string;
  sessions: SessionManager;
  connectivity: ConnectivityService;
  onServerTime(epochMs: number): void;
  adapter?: AxiosAdapter;
}

function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiError> | null>(error)) {
    return error;
  }
  const { response, message } = error;
  if (!response) {
    return createApiError({
      status: 0,
      code: TRANSPORT_ERROR_CODES[error.code ?? ''] ?? 'network_error',
      message,
    });
  }
  return createApiError({
    status: response.status,
    code: response.data?.code ?? 'http_error',
    message: response.data?.message ?? message,
    fieldErrors: response.data?.fieldErrors,
  });
}

/** The client belongs to the user who is signed in now, and never sends a later user's token. */
export function createHttpClient({
  apiUrl,
  sessions,
  connectivity,
  onServerTime,
  adapter,
}: HttpClientOptions): HttpClient {
  const instance = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  const userId = sessions.getSession()?.user.id;
  let pendingRefresh: Promise<void> | undefined;

  function getOwnSession(): Session | null {
    const session = sessions.getSession();
    return session?.user.id === userId ? session : null;
  }

  function getAccessToken(): string | undefined {
    return getOwnSession()?.accessToken;
  }

  async function sendOnce<Result>(
    config: AxiosRequestConfig,
    accessToken?: string,
  ): Promise<Result> {
    if (!connectivity.isOnline()) {
      throw createApiError({
        status: 0,
        code: 'offline',
        message: 'the device has no network connection',
      });
    }
    try {
      const response = await instance.request<Result>({
        ...config,
        headers: { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` },
      });
      const serverTimeMs = Date.parse(String(response.headers['x-server-time']));
      if (!Number.isNaN(serverTimeMs)) {
        onServerTime(serverTimeMs);
      }
      return response.data;
    } catch (error) {
      throw convertAxiosError(error);
    }
  }

  async function requestNewTokens(): Promise<void> {
    const data = { refreshToken: getOwnSession()?.refreshToken };
    try {
      const session = await sendOnce<Session>({ method: 'POST', url: '/auth/refresh', data });
      if (getOwnSession()) {
        await sessions.saveSession(session);
      }
    } catch (error) {
      if (isApiError(error) && error.code === 'invalid_refresh_token' && getOwnSession()) {
        await sessions.clearSession();
      }
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const accessToken = getAccessToken();
    try {
      return await sendOnce<Result>(config, accessToken);
    } catch (error) {
      if (!isApiError(error) || error.code !== 'unauthorized' || !getOwnSession()) {
        throw error;
      }
      // Another request may already have replaced the token.
      if (getAccessToken() === accessToken) {
        await refreshTokens();
      }
      return sendOnce<Result>(config, getAccessToken());
    }
  }

  return { sendRequest, getAccessToken, refreshTokens };
}
