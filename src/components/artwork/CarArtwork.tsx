import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type { BodyStyle } from '../../services/api/generated/endpoints';
import { CAR_PART_STYLES } from './carPartStyles';
import { CAR_SHAPES, type CarPart } from './carShapes';
import { CarWheel } from './CarWheel';
import { useSvgId } from './useSvgId';

interface CarArtworkProps {
  bodyStyle: BodyStyle;
  paint: string;
  width?: DimensionValue;
}

function CarCanvas({
  width = '100%',
  paint,
  children,
}: Omit<CarArtworkProps, 'bodyStyle'> & { children: ReactNode }) {
  return (
    <View style={[styles.canvas, { width }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 800 300" color={paint}>
        {children}
      </Svg>
    </View>
  );
}

function renderParts(parts: CarPart[]): ReactNode {
  return parts.map(([kind, path], index) => (
    <Path key={index} d={path} {...CAR_PART_STYLES[kind]} />
  ));
}

export const CarArtwork = memo(({ bodyStyle, paint, width }: CarArtworkProps) => {
  const id = useSvgId();
  const { body, backgroundParts, bodyParts, foregroundParts, wheels, arches } =
    CAR_SHAPES[bodyStyle];

  return (
    <CarCanvas width={width} paint={paint}>
      <Defs>
        <ClipPath id={`${id}body`}>
          <Path d={body} />
        </ClipPath>
        <LinearGradient id={`${id}shade`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#FFF" stopOpacity={0.3} />
          <Stop offset={0.42} stopColor="#FFF" stopOpacity={0.14} />
          <Stop offset={0.52} stopColor="#000" stopOpacity={0} />
          <Stop offset={0.78} stopColor="#000" stopOpacity={0.26} />
          <Stop offset={0.86} stopColor="#000" stopOpacity={0.14} />
          <Stop offset={1} stopColor="#000" stopOpacity={0.45} />
        </LinearGradient>
        <RadialGradient id={`${id}shadow`}>
          <Stop offset={0.55} stopColor="#000" stopOpacity={0.55} />
          <Stop offset={1} stopColor="#000" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={402} cy={270} rx={396} ry={20} fill={`url(#${id}shadow)`} />
      {renderParts(backgroundParts)}
      <Path d={body} fill={paint} />
      <G clipPath={`url(#${id}body)`}>
        <Path
          d={body}
          fill={`url(#${id}shade)`}
          stroke="#FFF"
          strokeOpacity={0.22}
          strokeWidth={3}
        />
        {renderParts(bodyParts)}
        {wheels.centersX.map(centerX => (
          <G key={centerX} transform={`translate(${centerX} ${arches.centerY})`}>
            <Circle
              r={arches.radius + 7}
              fill={arches.hasCladding ? '#1E293B' : 'none'}
              stroke="#FFF"
              strokeOpacity={0.2}
              strokeWidth={2}
            />
            <Circle r={arches.radius} fill="#05070D" />
          </G>
        ))}
      </G>
      {renderParts(foregroundParts)}
      {wheels.centersX.map(centerX => (
        <CarWheel key={centerX} centerX={centerX} {...wheels} />
      ))}
    </CarCanvas>
  );
});

export function CarSilhouette({ bodyStyle, paint, width }: CarArtworkProps) {
  const { body, wheels } = CAR_SHAPES[bodyStyle];
  return (
    <CarCanvas width={width} paint={paint}>
      <Path d={body} fill={paint} />
      {wheels.centersX.map(centerX => (
        <Circle key={centerX} cx={centerX} cy={wheels.centerY} r={wheels.tireRadius} fill={paint} />
      ))}
    </CarCanvas>
  );
}

const styles = StyleSheet.create({ canvas: { aspectRatio: 8 / 3 } });
