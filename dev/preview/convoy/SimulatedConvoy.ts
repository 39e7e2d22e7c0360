import type { Cruise } from '../../../src/services/api/generated/endpoints';
import type { ServerEvents } from '../../../src/services/realtime/realtimeClient';
import { buildAppLink } from '../../../src/utils/appLinks';
import { previewServices } from '../previewServices';
import { DEMO_ROUTE, getPointAlongRoute } from './demoRoute';
import { SimulatedDriver } from './SimulatedDriver';

const STEP_SECONDS = 3;
const METERS_PER_SECOND = 18;
const SPACING_METERS = 400;
const DROP_BACK_METERS_PER_STEP = 400;
const MAX_DROP_BACK_METERS = 2000;
/** Leaves room behind the convoy for a car that drops back. */
const DEMO_START_METERS = 3 * SPACING_METERS + MAX_DROP_BACK_METERS;

/** Drives Maya, this phone, Jo and Ben along a cruise's route, in that order. */
export class SimulatedConvoy {
  isBenDroppingBack = false;
  isJoSignalLost = false;

  private readonly maya = new SimulatedDriver('maya_964');
  private readonly jo = new SimulatedDriver('apex_jo');
  private readonly ben = new SimulatedDriver('ben_giulia');
  private readonly drivers = [this.maya, this.jo, this.ben];
  private readonly timer = setInterval(() => this.advanceCars(), STEP_SECONDS * 1000);
  private cruise?: Cruise;
  private frontMeters = 3 * SPACING_METERS;
  private dropBackMeters = 0;

  constructor() {
    this.maya.socket.on('cruise:status', ({ cruiseId, status }: ServerEvents['cruise:status']) => {
      if (this.cruise?.id === cruiseId) {
        this.cruise.status = status;
      }
    });
  }

  /** Maya starts a cruise with Ben as its sweep, and this phone opens the invite link. */
  async hostCruise(): Promise<void> {
    await this.leaveCruises();
    const { id, inviteCode } = await this.maya.sendRequest<Cruise>('POST', '/cruises', {
      name: 'Lake Shore Run',
      route: DEMO_ROUTE,
    });
    const { members } = await this.addDrivers(inviteCode);
    await this.maya.sendRequest('PUT', `/cruises/${id}/sweep`, { userId: members.at(-1)?.userId });
    this.frontMeters = DEMO_START_METERS;
    this.cruise = await this.maya.sendRequest<Cruise>('POST', `/cruises/${id}/start`);
    this.advanceCars();
    previewServices.links.receiveLink(buildAppLink(`join/${inviteCode}`));
  }

  /** The drivers join an existing cruise, and set off when its lead starts it. */
  async joinCruise(inviteCode: string): Promise<void> {
    await this.leaveCruises();
    this.cruise = await this.addDrivers(inviteCode);
  }

  async stopSimulation(): Promise<void> {
    clearInterval(this.timer);
    this.drivers.forEach(driver => driver.socket.close());
    await this.leaveCruises();
  }

  private async leaveCruises(): Promise<void> {
    await Promise.all(this.drivers.map(driver => driver.leaveCurrentCruise()));
  }

  private async addDrivers(inviteCode: string): Promise<Cruise> {
    await this.maya.sendRequest('POST', '/cruises/join', { inviteCode });
    await this.jo.sendRequest('POST', '/cruises/join', { inviteCode });
    return this.ben.sendRequest('POST', '/cruises/join', { inviteCode });
  }

  private advanceCars(): void {
    if (this.cruise?.status !== 'active') {
      return;
    }
    const { id, route, lengthMeters } = this.cruise;
    const speed = this.frontMeters < lengthMeters ? METERS_PER_SECOND : 0;
    this.frontMeters += speed * STEP_SECONDS;
    this.dropBackMeters = this.isBenDroppingBack
      ? Math.min(MAX_DROP_BACK_METERS, this.dropBackMeters + DROP_BACK_METERS_PER_STEP)
      : Math.max(0, this.dropBackMeters - DROP_BACK_METERS_PER_STEP);

    const getPointBehind = (meters: number) => getPointAlongRoute(route, this.frontMeters - meters);
    this.maya.sendPosition(id, getPointBehind(0), speed);
    previewServices.location.setPosition(getPointBehind(SPACING_METERS), speed);
    if (!this.isJoSignalLost) {
      this.jo.sendPosition(id, getPointBehind(2 * SPACING_METERS), speed);
    }
    this.ben.sendPosition(id, getPointBehind(3 * SPACING_METERS + this.dropBackMeters), speed);
  }
}
