import type { ComponentType, ReactNode, Ref } from 'react';
import type { Coordinates, MapRegion } from '../utils/geo';

export interface MapHandle {
  showRegion(region: MapRegion): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  isDark: boolean;
  isInteractive?: boolean;
  /** The heights that other views cover. Regions are centered between them. */
  padding?: { top: number; bottom: number };
  /** Called once the map is laid out, and after each movement has ended. */
  onRegionChange?(region: MapRegion): void;
  onDrag?(): void;
  onPress?(coordinates: Coordinates): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  label: string;
  width: number;
  height: number;
  /** The point of the marker that sits on `coordinates`. */
  anchor: 'center' | 'bottom';
  /** Must change whenever `children` look different: Android draws a marker as a cached bitmap. */
  contentKey: string;
  zIndex?: number;
  onPress?(): void;
  children: ReactNode;
}

export interface MapPolylineProps {
  points: Coordinates[];
  color: string;
  width: number;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
}
