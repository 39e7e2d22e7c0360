import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
} from 'react';
import type { MapComponents, MapViewProps } from '../../../src/platform/map';
import type { MapRegion } from '../../../src/utils/geo';
import {
  clampScale,
  fitRegion,
  getCoordinatesAt,
  getPixel,
  getVisibleRegion,
  projectCoordinates,
  type Camera,
} from './camera';
import { drawMap } from './drawMap';
import { loadMapData, type MapData } from './mapData';
import { FILL_STYLE, MapMarker, MapPolyline, ProjectionContext } from './overlays';

const REGION_CHANGE_DELAY_MS = 120;
const DRAG_THRESHOLD_PIXELS = 4;
const CONTAINER_STYLE: CSSProperties = {
  ...FILL_STYLE,
  overflow: 'clip',
  isolation: 'isolate',
  touchAction: 'none',
  userSelect: 'none',
};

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
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const dragRef = useRef<{ startX: number; startY: number; camera: Camera; hasMoved: boolean }>(
    null,
  );
  const [data, setData] = useState<MapData>();
  const [size, setSize] = useState({ width: 0, height: 0 });
  // A region until the user moves the map, so that it fits whichever size the layout gives.
  const [view, setView] = useState<MapRegion | Camera>(initialRegion);

  const { width, height } = size;
  const { top: paddingTop = 0, bottom: paddingBottom = 0 } = padding ?? {};
  const frame = useMemo(
    () => ({ width, height, paddingTop, paddingBottom }),
    [width, height, paddingTop, paddingBottom],
  );
  const camera = useMemo(() => ('scale' in view ? view : fitRegion(view, frame)), [view, frame]);
  const reportRegion = useEffectEvent(
    () => width > 0 && onRegionChange?.(getVisibleRegion(camera, frame)),
  );

  useImperativeHandle(ref, () => ({ showRegion: setView }), []);

  useEffect(() => {
    loadMapData().then(setData);
    const observer = new ResizeObserver(
      ([entry]) => entry!.contentRect.width > 0 && setSize(entry!.contentRect),
    );
    observer.observe(canvasRef.current!);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const frameId = requestAnimationFrame(
      () => data && canvasRef.current && drawMap(canvasRef.current, data, camera, frame, isDark),
    );
    return () => cancelAnimationFrame(frameId);
  }, [data, camera, frame, isDark]);

  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, frame]);

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { startX: event.clientX, startY: event.clientY, camera, hasMoved: false };
  }

  function continueDrag(event: PointerEvent): void {
    const drag = dragRef.current;
    if (!drag) {
      return;
    }
    const [deltaX, deltaY] = [event.clientX - drag.startX, event.clientY - drag.startY];
    drag.hasMoved ||= Math.hypot(deltaX, deltaY) > DRAG_THRESHOLD_PIXELS;
    if (drag.hasMoved) {
      const { x, y, scale } = drag.camera;
      setView({
        scale,
        x: (x - deltaX / scale + 1) % 1,
        y: Math.max(0, Math.min(1, y - deltaY / scale)),
      });
      onDrag?.();
    }
  }

  function endDrag({ nativeEvent }: PointerEvent): void {
    if (dragRef.current?.hasMoved === false) {
      onPress?.(
        getCoordinatesAt({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }, camera, frame),
      );
    }
    dragRef.current = null;
  }

  const gestureHandlers = {
    onPointerDown: startDrag,
    onPointerMove: continueDrag,
    onPointerUp: endDrag,
    onWheel: ({ deltaY }: { deltaY: number }) =>
      setView({ ...camera, scale: clampScale(camera.scale * 2 ** (-deltaY / 300)) }),
  };
  const creditStyle: CSSProperties = {
    position: 'absolute',
    left: 12,
    bottom: paddingBottom + 4,
    font: '8px Inter-Regular',
    color: isDark ? '#9CABC0' : '#475569',
    pointerEvents: 'none',
  };

  return (
    <div style={CONTAINER_STYLE}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label="Map"
        style={FILL_STYLE}
        {...(isInteractive && gestureHandlers)}
      />
      <span style={creditStyle}>© OpenStreetMap contributors</span>
      <ProjectionContext
        value={coordinates => getPixel(projectCoordinates(coordinates), camera, frame)}
      >
        {width > 0 && children}
      </ProjectionContext>
    </div>
  );
}

export const browserMap: MapComponents = { MapView, MapMarker, MapPolyline };
