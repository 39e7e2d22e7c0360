import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { pollGauges, type GaugeValues } from '../../services/obd/pollGauges';
import { selectIsForeground } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { ConnectedAdapter } from './useAdapterConnection';

/**
 * Polls while the screen is focused and the app is in the foreground. Returns null until the first
 * response. The values stay out of the store, which would write each of them to device storage.
 */
export function useGaugeValues({ session, reportError }: ConnectedAdapter): GaugeValues | null {
  const [values, setValues] = useState<GaugeValues | null>(null);
  const isForeground = useAppSelector(selectIsForeground);
  const isActive = useIsFocused() && isForeground;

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
