import { useEffect, useState } from 'react';
import { pollGauges, type GaugeValues } from '../../services/obd/pollGauges';
import { useIsScreenActive } from '../useIsScreenActive';
import type { ConnectedAdapter } from './useAdapterConnection';

/**
 * Polls while the screen is focused and the app is in the foreground. Returns null until the first
 * response. The values stay out of the store, which would write each of them to device storage.
 */
export function useGaugeValues({ session, reportError }: ConnectedAdapter): GaugeValues | null {
  const [values, setValues] = useState<GaugeValues | null>(null);
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const controller = new AbortController();
    pollGauges(session, setValues, controller.signal).catch(reportError);
    return () => controller.abort();
  }, [isActive, session, reportError]);

  return values;
}
