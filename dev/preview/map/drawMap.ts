import { getPixel, type Camera, type Frame, type Point } from './camera';
import {
  TILE_COUNT_PER_AXIS,
  TILE_EXTENT,
  traceLine,
  type MapData,
  type MapLabel,
  type StreetTile,
} from './mapData';

const LIGHT_COLORS = {
  land: '#EEF0F3',
  park: '#CFE8C6',
  water: '#A9D3F0',
  building: '#E2E4E9',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  highway: '#F8CE8C',
  label: '#5B6B82',
};
const DARK_COLORS = {
  land: '#1A2335',
  park: '#17302D',
  water: '#0B1526',
  building: '#202B40',
  street: '#2A364B',
  avenue: '#37455D',
  highway: '#4B5B7A',
  label: '#8F9DB3',
};

const ROAD_WIDTHS = { street: 0.9, avenue: 1.8, highway: 3 };
const MIN_TILE_PIXELS = 24;
const MIN_LABEL_TILE_PIXELS = 100;
const LABEL_SPACING: Point = { x: 120, y: 64 };

type MapColors = typeof LIGHT_COLORS;

function drawTile(
  context: CanvasRenderingContext2D,
  { paths }: StreetTile,
  origin: Point,
  tilePixels: number,
  colors: MapColors,
): void {
  const scale = tilePixels / TILE_EXTENT;
  context.save();
  context.beginPath();
  context.rect(
    Math.floor(origin.x),
    Math.floor(origin.y),
    Math.ceil(tilePixels) + 1,
    Math.ceil(tilePixels) + 1,
  );
  context.clip();
  context.fillStyle = colors.land;
  context.fill();
  context.transform(scale, 0, 0, scale, origin.x, origin.y);

  for (const name of ['park', 'water', 'building'] as const) {
    context.fillStyle = colors[name];
    context.fill(paths[name] ?? new Path2D());
  }
  for (const name of ['street', 'avenue', 'highway'] as const) {
    context.strokeStyle = colors[name];
    context.lineWidth = (ROAD_WIDTHS[name] * (tilePixels / 256) ** 0.7) / scale;
    context.stroke(paths[name] ?? new Path2D());
  }
  context.restore();
}

function drawLabels(
  context: CanvasRenderingContext2D,
  labels: MapLabel[],
  colors: MapColors,
): void {
  const drawnLabels: Point[] = [];
  Object.assign(context, {
    font: '10px Inter-Regular',
    textAlign: 'center',
    textBaseline: 'middle',
    lineWidth: 3,
    fillStyle: colors.label,
    strokeStyle: colors.land,
  });

  for (const label of labels.toSorted((a, b) => Number(a.isRoad) - Number(b.isRoad))) {
    if (
      drawnLabels.every(
        other =>
          Math.abs(other.x - label.x) > LABEL_SPACING.x ||
          Math.abs(other.y - label.y) > LABEL_SPACING.y,
      )
    ) {
      const text = label.isRoad ? label.text : label.text.toUpperCase();
      drawnLabels.push(label);
      context.save();
      context.translate(label.x, label.y);
      context.rotate(label.angle);
      context.strokeText(text, 0, 0);
      context.fillText(text, 0, 0);
      context.restore();
    }
  }
}

export function drawMap(
  canvas: HTMLCanvasElement,
  data: MapData,
  camera: Camera,
  frame: Frame,
  isDark: boolean,
): void {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  canvas.width = frame.width * window.devicePixelRatio;
  canvas.height = frame.height * window.devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.scale(window.devicePixelRatio, window.devicePixelRatio);
  context.lineJoin = 'round';

  context.fillStyle = colors.water;
  context.fillRect(0, 0, frame.width, frame.height);
  data.land.forEach(ring =>
    traceLine(
      context,
      ring.map(point => getPixel(point, camera, frame)),
    ),
  );
  context.fillStyle = colors.land;
  context.fill();

  const tilePixels = camera.scale / TILE_COUNT_PER_AXIS;
  if (tilePixels < MIN_TILE_PIXELS) {
    return;
  }
  const labels: MapLabel[] = [];
  for (const tile of data.tiles) {
    const origin = getPixel(tile.origin, camera, frame);
    // The coastlines omit Lake Michigan, which lies east of every row of tiles.
    context.fillStyle = colors.water;
    context.fillRect(origin.x + tilePixels, origin.y, tilePixels * 16, tilePixels + 1);

    if (
      origin.x < frame.width &&
      origin.y < frame.height &&
      origin.x > -tilePixels &&
      origin.y > -tilePixels
    ) {
      const scale = tilePixels / TILE_EXTENT;
      drawTile(context, tile, origin, tilePixels, colors);
      labels.push(
        ...tile.labels.map(label => ({
          ...label,
          x: origin.x + label.x * scale,
          y: origin.y + label.y * scale,
        })),
      );
    }
  }
  if (tilePixels >= MIN_LABEL_TILE_PIXELS) {
    drawLabels(context, labels, colors);
  }
}
