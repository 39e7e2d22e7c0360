import { createContext, useContext, type CSSProperties } from 'react';
import type { MapMarkerProps, MapPolylineProps } from '../../../src/platform/map';
import type { Coordinates } from '../../../src/utils/geo';
import type { Point } from './camera';

/** Converts coordinates to a pixel of the enclosing map. */
export const ProjectionContext = createContext<(coordinates: Coordinates) => Point>(() => ({
  x: 0,
  y: 0,
}));

export const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};

export function MapMarker({
  coordinates,
  label,
  width,
  height,
  anchor,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  const { x, y } = useContext(ProjectionContext)(coordinates);
  const style: CSSProperties = {
    position: 'absolute',
    display: 'flex',
    flexDirection: 'column',
    left: x - width / 2,
    top: y - (anchor === 'bottom' ? height : height / 2),
    width,
    height,
    zIndex,
    cursor: 'pointer',
    pointerEvents: onPress ? 'auto' : 'none',
  };
  return (
    <div role={onPress ? 'button' : 'img'} aria-label={label} style={style} onClick={onPress}>
      {children}
    </div>
  );
}

export function MapPolyline({ points, color, width }: MapPolylineProps) {
  const pixels = points.map(useContext(ProjectionContext));
  return (
    <svg style={FILL_STYLE} pointerEvents="none" aria-hidden>
      <polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
