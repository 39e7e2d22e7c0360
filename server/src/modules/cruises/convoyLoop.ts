import type { Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AppContext } from '../../context.ts';
import { broadcastSnapshots } from './convoy.service.ts';
import { listLocalCruiseIds } from './cruiseRooms.ts';

const TICK_INTERVAL_MS = 250;
const TICKS_PER_BROADCAST = 4;

/** Spreads the cruises over the ticks of a second, so that no tick blocks the event loop for long. */
function getBroadcastPhase(cruiseId: string): number {
  return parseInt(cruiseId.slice(-1), 16) % TICKS_PER_BROADCAST;
}

async function runTick(context: AppContext, phase: number): Promise<void> {
  try {
    await context.positionBuffer.flushPositions();
    const cruiseIds = listLocalCruiseIds(context.io).filter(id => getBroadcastPhase(id) === phase);
    if (cruiseIds.length > 0) {
      await broadcastSnapshots(context, cruiseIds);
    }
  } catch (error) {
    context.logger.error({ err: error }, 'convoy tick failed');
  }
}

/** Writes positions every 250 ms and broadcasts each cruise once a second, until `httpServer` closes. */
export async function runConvoyLoop(context: AppContext, httpServer: Server): Promise<void> {
  for (let phase = 0; httpServer.listening; phase = (phase + 1) % TICKS_PER_BROADCAST) {
    // Ticks never overlap, and the one after a slow tick starts at once.
    await Promise.all([runTick(context, phase), sleep(TICK_INTERVAL_MS)]);
  }
}
