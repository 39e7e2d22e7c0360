import { useEffect, useRef, useState, type RefObject } from 'react';
import type { MapHandle } from '../../platform/map';
import type { Convoy } from '../../services/cruise/convoy';
import { getEnclosingRegion, type MapRegion } from '../../utils/geo';

/** `manual` leaves the map where the user dragged it. */
type CameraMode = 'convoy' | 'me' | 'manual';

interface ConvoyCamera {
  mapRef: RefObject<MapHandle | null>;
  region: MapRegion;
  mode: CameraMode;
  setMode(mode: CameraMode): void;
}

function getTargetRegion({ cruise, members, me }: Convoy, mode: CameraMode): MapRegion {
  if (mode === 'me' && me?.coordinates) {
    return getEnclosingRegion([me.coordinates]);
  }
  const points = members.flatMap(member => member.coordinates ?? []);
  return getEnclosingRegion(points.length > 0 ? points : cruise.route);
}

/** Keeps the whole convoy, or the user's own car, in view. */
export function useConvoyCamera(convoy: Convoy): ConvoyCamera {
  const mapRef = useRef<MapHandle>(null);
  const [mode, setMode] = useState<CameraMode>('convoy');
  const region = getTargetRegion(convoy, mode);
  const { lat, lng, latDelta, lngDelta } = region;

  useEffect(() => {
    if (mode !== 'manual') {
      mapRef.current?.showRegion({ lat, lng, latDelta, lngDelta });
    }
  }, [mode, lat, lng, latDelta, lngDelta]);

  return { mapRef, region, mode, setMode };
}
