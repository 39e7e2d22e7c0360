import { wrapLongitude, type Coordinates, type MapRegion } from '../../../src/utils/geo';

export interface Point {
  x: number;
  y: number;
}

/** A center in Web Mercator units (0 to 1), and the width of the world in pixels. */
export interface Camera extends Point {
  scale: number;
}

export interface Frame {
  width: number;
  height: number;
  paddingTop: number;
  paddingBottom: number;
}

const MAX_LATITUDE = 85;
const MIN_SCALE = 600;
const MAX_SCALE = 256 * 2 ** 19;

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: (lng + 180) / 360, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lng: wrapLongitude(x * 360 - 180),
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  };
}

function getVisibleHeight(frame: Frame): number {
  return Math.max(1, frame.height - frame.paddingTop - frame.paddingBottom);
}

function getFrameCenter(frame: Frame): Point {
  return { x: frame.width / 2, y: frame.paddingTop + getVisibleHeight(frame) / 2 };
}

export function clampScale(scale: number): number {
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));
}

export function getPixel(point: Point, camera: Camera, frame: Frame): Point {
  const center = getFrameCenter(frame);
  return {
    x: center.x + (point.x - camera.x) * camera.scale,
    y: center.y + (point.y - camera.y) * camera.scale,
  };
}

export function getCoordinatesAt(pixel: Point, camera: Camera, frame: Frame): Coordinates {
  const center = getFrameCenter(frame);
  return unprojectPoint({
    x: camera.x + (pixel.x - center.x) / camera.scale,
    y: camera.y + (pixel.y - center.y) / camera.scale,
  });
}

export function fitRegion(region: MapRegion, frame: Frame): Camera {
  const top = projectCoordinates({ ...region, lat: region.lat + region.latDelta / 2 });
  const bottom = projectCoordinates({ ...region, lat: region.lat - region.latDelta / 2 });
  const scale = Math.min(
    frame.width / (region.lngDelta / 360),
    getVisibleHeight(frame) / (bottom.y - top.y),
  );
  return { ...projectCoordinates(region), scale: clampScale(scale) };
}

export function getVisibleRegion(camera: Camera, frame: Frame): MapRegion {
  const north = getCoordinatesAt({ x: 0, y: frame.paddingTop }, camera, frame).lat;
  const south = getCoordinatesAt(
    { x: 0, y: frame.height - frame.paddingBottom },
    camera,
    frame,
  ).lat;
  return {
    lat: (north + south) / 2,
    lng: unprojectPoint(camera).lng,
    latDelta: north - south,
    lngDelta: (frame.width / camera.scale) * 360,
  };
}
