import { useUnits } from '../../hooks/usePreferences';
import { getRouteLengthMeters } from '../../services/cruise/routeGeometry';
import { formatDistance } from '../../utils/distance';
import type { Coordinates } from '../../utils/geo';
import { formatNumber } from '../../utils/locale';
import { CruiseStats } from './CruiseStats';

export function RouteStats({ route }: { route: Coordinates[] }) {
  const units = useUnits();
  return (
    <CruiseStats
      stats={{
        Length: route.length > 1 ? formatDistance(getRouteLengthMeters(route), units) : '—',
        Waypoints: formatNumber(Math.max(0, route.length - 2)),
      }}
    />
  );
}
