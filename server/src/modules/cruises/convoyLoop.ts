import type { AppContext } from '../../context.ts';
import { broadcastSnapshots } from './convoy.service.ts';
import { listLocalCruiseIds } from './cruiseRooms.ts';

const TICK_INTERVAL_MS = 250;
const TICKS_PER_BROADCAST = 4;

/** Spreads the cruises over the ticks of a second, so that no tick blocks the event loop for long. */
function getBroadcastPhase(cruiseId: string): number {
  return parseInt(cruiseId.slice(-1), 16) % TICKS_PER_BROADCAST;
}

/** Writes positions every 250 ms and broadcasts each cruise once a second. Returns a function that stops it. */
export function startConvoyLoop(context: AppContext): () => void {
  let phase = 0;
  let isTickRunning = false;

  async function runTick(): Promise<void> {
    await context.positionBuffer.flushPositions();
    phase = (phase + 1) % TICKS_PER_BROADCAST;
    const cruiseIds = listLocalCruiseIds(context.io).filter(id => getBroadcastPhase(id) === phase);
    if (cruiseIds.length > 0) {
      await broadcastSnapshots(context, cruiseIds);
    }
  }

  const timer = setInterval(async () => {
    if (!isTickRunning) {
      isTickRunning = true;
      await runTick().catch(error => context.logger.error({ err: error }, 'convoy tick failed'));
      isTickRunning = false;
    }
  }, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
