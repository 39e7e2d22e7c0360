import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { PbfReader } from 'pbf';
import { feature as convertTopology } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import landUrl from 'world-atlas/land-110m.json?url';
import { projectCoordinates, type Point } from './camera';

const TILE_URLS = import.meta.glob<string>(
  '../../../node_modules/@mapbox/mvt-fixtures/real-world/chicago/*.mvt',
  { eager: true, query: '?url', import: 'default', exhaustive: true },
);

export const TILE_EXTENT = 4096;
export const TILE_COUNT_PER_AXIS = 2 ** 13;

const ROAD_LAYERS: Record<string, LayerName> = {
  motorway: 'highway',
  trunk: 'highway',
  motorway_link: 'avenue',
  primary: 'avenue',
  secondary: 'avenue',
  tertiary: 'street',
  street: 'street',
  street_limited: 'street',
};

export type LayerName = 'park' | 'water' | 'building' | 'street' | 'avenue' | 'highway';

export interface MapLabel extends Point {
  text: string;
  isRoad: boolean;
  angle: number;
}

/** Paths and labels are in tile units. */
export interface StreetTile {
  origin: Point;
  paths: Partial<Record<LayerName, Path2D>>;
  labels: MapLabel[];
}

export interface MapData {
  land: Point[][];
  tiles: StreetTile[];
}

export function traceLine(path: CanvasPath, points: Point[]): void {
  points.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
}

function getFeatures(tile: VectorTile, layerName: string): VectorTileFeature[] {
  const layer = tile.layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

function createLabel(feature: VectorTileFeature): MapLabel {
  const line = feature.loadGeometry()[0]!;
  const middleIndex = Math.floor((line.length - 1) / 2);
  const start = line[middleIndex]!;
  const end = line[middleIndex + 1] ?? start;
  return {
    text: String(feature.properties.name),
    isRoad: line.length > 1,
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    angle: Math.atan((end.y - start.y) / (end.x - start.x)) || 0,
  };
}

async function loadTile([fileName, url]: [string, string]): Promise<StreetTile> {
  const [, column, row] = /(\d+)-(\d+)\.mvt$/.exec(fileName)!;
  const tile = new VectorTile(new PbfReader(await (await fetch(url)).arrayBuffer()));
  const paths: StreetTile['paths'] = {};

  function addFeatures(
    sourceLayer: string,
    getLayerName: (featureClass: string) => LayerName | undefined,
  ): void {
    for (const feature of getFeatures(tile, sourceLayer)) {
      const layerName = getLayerName(String(feature.properties.class));
      if (layerName) {
        const path = (paths[layerName] ??= new Path2D());
        feature.loadGeometry().forEach(line => traceLine(path, line));
      }
    }
  }
  addFeatures('landuse', featureClass => (featureClass === 'park' ? 'park' : undefined));
  addFeatures('water', () => 'water');
  addFeatures('building', () => 'building');
  addFeatures('road', featureClass => ROAD_LAYERS[featureClass]);

  return {
    origin: { x: Number(column) / TILE_COUNT_PER_AXIS, y: Number(row) / TILE_COUNT_PER_AXIS },
    paths,
    labels: [...getFeatures(tile, 'place_label'), ...getFeatures(tile, 'road_label')]
      .filter(feature => feature.properties.name)
      .map(createLabel),
  };
}

async function loadLand(): Promise<Point[][]> {
  const topology: Topology = await (await fetch(landUrl)).json();
  const { features } = convertTopology(
    topology,
    topology.objects.land!,
  ) as FeatureCollection<MultiPolygon>;
  return features
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .map(ring => {
      // A ring that crosses the antimeridian continues past 180°, instead of jumping across the map.
      const isCrossing = ring.some(([lng]) => lng! > 170) && ring.every(([, lat]) => lat! > -60);
      return ring.map(([lng = 0, lat = 0]) =>
        projectCoordinates({ lat, lng: isCrossing && lng < -160 ? lng + 360 : lng }),
      );
    });
}

let mapDataPromise: Promise<MapData> | undefined;

/** Loads the world's coastlines and the streets of Chicago, once. */
export function loadMapData(): Promise<MapData> {
  mapDataPromise ??= Promise.all([
    loadLand(),
    Promise.all(Object.entries(TILE_URLS).map(loadTile)),
  ]).then(([land, tiles]) => ({ land, tiles }));
  return mapDataPromise;
}
