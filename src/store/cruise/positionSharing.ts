import type { LocationFix } from '../../platform/location';
import { describeMainGap } from '../../services/cruise/convoyText';
import type { UnitSystem } from '../../utils/distance';
import { MINUTE_MS } from '../../utils/time';
import { selectFix } from '../deviceSlice';
import type { AppThunk } from '../store';
import { selectConvoy } from './selectConvoy';

const MAX_PARKED_METERS_PER_SECOND = 1;
const MAX_MOVING_FIX_AGE_MS = 15_000;
/** A stationary phone reports rarely, and its last fix stays correct. */
const MAX_PARKED_FIX_AGE_MS = 5 * MINUTE_MS;

/** Repeating an outdated fix would hide that the phone has lost its GPS signal. */
function isFixCurrent({ speed, timestamp }: LocationFix): boolean {
  const isParked = speed < MAX_PARKED_METERS_PER_SECOND;
  return Date.now() - timestamp <= (isParked ? MAX_PARKED_FIX_AGE_MS : MAX_MOVING_FIX_AGE_MS);
}

/** Sends the latest fix. It is dropped, never queued, while the socket is disconnected. */
export function sendPosition(cruiseId: string): AppThunk {
  return (_dispatch, getState, { realtime }) => {
    const fix = selectFix(getState());
    if (fix && isFixCurrent(fix)) {
      const { lat, lng, speed, timestamp } = fix;
      const at = new Date(timestamp).toISOString();
      realtime.sendEvent('cruise:position', { cruiseId, lat, lng, speed, at });
    }
  };
}

export function updateOngoingNotification(units: UnitSystem): AppThunk {
  return (_dispatch, getState, { services }) => {
    const convoy = selectConvoy(getState(), Date.now());
    if (convoy) {
      services.background
        .showOngoingNotification({
          title: convoy.cruise.name,
          body: describeMainGap(convoy, units),
          path: `cruises/${convoy.cruise.id}`,
        })
        .catch(services.crashReporter.reportError);
    }
  };
}
