import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import type { Coordinates, MapRegion } from '../../utils/geo';
import type { MapComponents, MapMarkerProps, MapPolylineProps, MapViewProps } from '../map';

const ANIMATION_MS = 350;
const MARKER_REDRAW_MS = 500;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    // Android reports a negative span across the antimeridian.
    lngDelta: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
  };
}

function MapView({
  ref,
  initialRegion,
  isDark,
  isInteractive = true,
  padding,
  onRegionChange,
  onDrag,
  onPress,
  children,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const regionRef = useRef(initialRegion);

  useImperativeHandle(ref, () => ({
    showRegion(region) {
      regionRef.current = region;
      mapRef.current?.animateToRegion(convertToNativeRegion(region), ANIMATION_MS);
    },
  }));

  return (
    <NativeMapView
      // Android reads userInterfaceStyle only when the view mounts.
      key={Platform.OS === 'android' ? String(isDark) : undefined}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(regionRef.current)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      mapPadding={padding && { ...padding, left: 0, right: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        // The native view ignores a region that is requested before it is ready.
        mapRef.current?.animateToRegion(convertToNativeRegion(regionRef.current), 0);
        onRegionChange?.(regionRef.current);
      }}
      onRegionChangeComplete={region => {
        regionRef.current = convertFromNativeRegion(region);
        onRegionChange?.(regionRef.current);
      }}
      onPanDrag={onDrag}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {children}
    </NativeMapView>
  );
}

function MapMarker({
  coordinates,
  label,
  width,
  height,
  anchor,
  contentKey,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  const [drawnContentKey, setDrawnContentKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContentKey(contentKey), MARKER_REDRAW_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      coordinate={convertToLatLng(coordinates)}
      accessibilityLabel={label}
      // Google Maps reads anchor, and Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: anchor === 'bottom' ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: anchor === 'bottom' ? -height / 2 : 0 }}
      tracksViewChanges={drawnContentKey !== contentKey}
      zIndex={zIndex}
      // A press on a marker without onPress bubbles to the map, with the marker's coordinate.
      stopPropagation={onPress !== undefined}
      onPress={onPress}
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}

function MapPolyline({ points, color, width }: MapPolylineProps) {
  return (
    <Polyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
    />
  );
}

export const nativeMap: MapComponents = { MapView, MapMarker, MapPolyline };
