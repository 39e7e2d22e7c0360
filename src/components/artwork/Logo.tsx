import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo({ size }: { size: number }) {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={primary} />
      <Path
        d="M48 13C32.5 13 21 24.5 21 40C21 57 39 73 48 85C57 73 75 57 75 40C75 24.5 63.5 13 48 13Z"
        fill={onPrimary}
      />
      <Circle cx={48} cy={40} r={18} fill={primary} />
      <Path
        d="M48 40V21M48 40L66.1 34.1M48 40L59.2 55.4M48 40L36.8 55.4M48 40L29.9 34.1"
        stroke={onPrimary}
        strokeWidth={5}
      />
      <Circle cx={48} cy={40} r={7} fill={onPrimary} />
      <Circle cx={48} cy={40} r={2.5} fill={primary} />
    </Svg>
  );
}
