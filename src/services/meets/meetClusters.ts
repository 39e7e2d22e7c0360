import Supercluster from 'supercluster';
import type { Coordinates, MapRegion } from '../../utils/geo';
import type { MeetSummary } from '../api/generated/endpoints';

/** With the user's own marker, the map mounts at most 60. */
const MAX_CLUSTER_COUNT = 59;
/** At this zoom the radius is about 50 m, so closer meets are never drawn apart. */
const MAX_ZOOM = 17;
const RADIUS_POINTS = 52;
const TILE_POINTS = 256;
/** Leaves a margin around the outermost meets of an expanded cluster. */
const EXPANSION_FACTOR = 1.8;
const MIN_EXPANSION_DEGREES = 0.001;

/** The meets under one marker, soonest first. */
export interface MeetCluster extends Coordinates {
  meets: [MeetSummary, ...MeetSummary[]];
  /** True if zooming in separates the meets. */
  canSplit: boolean;
}

/** The Web Mercator zoom level that is nearest to the region's. */
export function getZoom({ lngDelta }: MapRegion, mapWidth: number): number {
  const zoom = Math.round(Math.log2((360 * mapWidth) / (TILE_POINTS * lngDelta)));
  return Math.max(0, Math.min(MAX_ZOOM, zoom));
}

/** Groups `meets` at `zoom`, or at a lower one if that gives too many markers. */
export function clusterMeets(meets: MeetSummary[], zoom: number): MeetCluster[] {
  const index = new Supercluster<{ meet: MeetSummary }, object>({
    radius: RADIUS_POINTS,
    extent: TILE_POINTS,
    maxZoom: MAX_ZOOM,
  }).load(
    meets.map(meet => ({
      type: 'Feature',
      properties: { meet },
      geometry: { type: 'Point', coordinates: [meet.lng, meet.lat] },
    })),
  );

  let features = index.getClusters([-180, -90, 180, 90], zoom);
  for (
    let lowerZoom = zoom - 1;
    features.length > MAX_CLUSTER_COUNT && lowerZoom >= 0;
    lowerZoom -= 1
  ) {
    features = index.getClusters([-180, -90, 180, 90], lowerZoom);
  }

  return features.map(({ properties, geometry }): MeetCluster => {
    if ('meet' in properties) {
      const { meet } = properties;
      return { lat: meet.lat, lng: meet.lng, meets: [meet], canSplit: false };
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members = index
      .getLeaves(properties.cluster_id, Infinity)
      .map(leaf => leaf.properties.meet)
      .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
    return {
      lat,
      lng,
      meets: members as MeetCluster['meets'],
      canSplit: index.getClusterExpansionZoom(properties.cluster_id) <= MAX_ZOOM,
    };
  });
}

/** The region that shows all of a cluster's meets. */
export function getClusterRegion({ meets }: MeetCluster): MapRegion {
  function measureAxis(values: number[]): [center: number, span: number] {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, Math.max((max - min) * EXPANSION_FACTOR, MIN_EXPANSION_DEGREES)];
  }
  const [lat, latDelta] = measureAxis(meets.map(meet => meet.lat));
  const [lng, lngDelta] = measureAxis(meets.map(meet => meet.lng));
  return { lat, lng, latDelta, lngDelta };
}
