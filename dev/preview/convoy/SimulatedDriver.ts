import axios from 'axios';
import { io, type Socket } from 'socket.io-client';
import type { Cruise } from '../../../src/services/api/generated/endpoints';
import type { Coordinates } from '../../../src/utils/geo';
import { TEST_LOGINS } from '../../testLogins';
import { previewServices } from '../previewServices';

/** A seeded member who uses the real API and a real socket, as their own phone would. */
export class SimulatedDriver {
  readonly socket: Socket = io(window.location.origin, {
    transports: ['websocket'],
    forceNew: true,
    auth: async provideAuth => provideAuth({ token: await this.signIn() }),
  });

  constructor(private readonly handle: string) {}

  /** Signs in for each request, because a simulation may outlast an access token. */
  async sendRequest<Result>(method: string, path: string, data?: object): Promise<Result> {
    const headers = { Authorization: `Bearer ${await this.signIn()}` };
    return (await axios({ method, url: previewServices.apiUrl + path, data, headers })).data;
  }

  async leaveCurrentCruise(): Promise<void> {
    const { cruise } = await this.sendRequest<{ cruise: Cruise | null }>('GET', '/me/cruise');
    if (cruise) {
      await this.sendRequest('POST', `/cruises/${cruise.id}/leave`);
    }
  }

  sendPosition(cruiseId: string, coordinates: Coordinates, speed: number): void {
    this.socket.volatile.emit('cruise:position', {
      cruiseId,
      ...coordinates,
      speed,
      at: new Date().toISOString(),
    });
  }

  private async signIn(): Promise<string> {
    const credentials = {
      email: `${this.handle}@hoodpin.test`,
      password: TEST_LOGINS.premium.password,
    };
    return (await axios.post(`${previewServices.apiUrl}/auth/login`, credentials)).data.accessToken;
  }
}
