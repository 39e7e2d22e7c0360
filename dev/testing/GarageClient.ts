import type { AxiosRequestConfig } from 'axios';
import { createApiError } from '../../src/services/api/apiError';
import { requestGaragePull } from '../../src/store/garage/garageSync';
import { startOutboxProcessor } from '../../src/store/outbox/outboxProcessor';
import type { RootState } from '../../src/store/rootReducer';
import { createStore, type AppStore } from '../../src/store/store';
import { createTestRuntime } from './createTestRuntime';
import type { FakeGarageServer } from './FakeGarageServer';

const MAX_BACKOFF_MS = 60_000;

const copyThroughJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** One phone's store and outbox. Its request stays in flight until the test advances or drops it. */
export class GarageClient {
  store!: AppStore;
  private stopProcessor = () => {};
  private transit?: { resolve(): void; reject(error: Error): void };

  constructor(private readonly server: FakeGarageServer) {
    this.startApp();
  }

  /** Lets the request reach the server, or else lets its response reach the phone. */
  advanceRequest(): void {
    this.transit?.resolve();
  }

  /** Loses the request or its response, whichever is in flight. */
  dropRequest(): void {
    this.transit?.reject(createApiError({ status: 0, code: 'network_error', message: 'dropped' }));
  }

  restartApp(): void {
    const { account, garage, outbox } = this.store.getState();
    this.stopProcessor();
    this.dropRequest();
    this.startApp(copyThroughJson({ account, garage, outbox }));
  }

  /** Sends every queued write, and pulls. */
  async finishSync(): Promise<void> {
    this.store.dispatch(requestGaragePull());
    while (this.store.getState().outbox.ids.length > 0) {
      this.advanceRequest();
      await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    }
  }

  private startApp(preloadedState?: Partial<RootState>): void {
    const { services, http, realtime } = createTestRuntime();
    http.sendRequest = config => this.sendRequest(config);
    this.store = createStore({ services, http, realtime }, preloadedState);
    this.stopProcessor = startOutboxProcessor(this.store);
    this.store.dispatch(requestGaragePull());
  }

  private async sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    await this.waitForTransit();
    const response = copyThroughJson(this.server.handleRequest(config));
    await this.waitForTransit();
    return response as Result;
  }

  private waitForTransit(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.transit = { resolve, reject };
    });
  }
}
