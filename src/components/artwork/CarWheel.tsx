import { Circle, G, Path } from 'react-native-svg';

const DRAWN_RIM_RADIUS = 42;
const SPOKE_ANGLES = [14, 86, 158, 230, 302];

interface CarWheelProps {
  centerX: number;
  centerY: number;
  tireRadius: number;
  rimRadius: number;
}

export function CarWheel({ centerX, centerY, tireRadius, rimRadius }: CarWheelProps) {
  return (
    <G transform={`translate(${centerX} ${centerY})`}>
      <Circle r={tireRadius} fill="#0B0F19" />
      <Circle r={tireRadius - 5} fill="none" stroke="#1C2433" strokeWidth={2} />
      <G transform={`scale(${rimRadius / DRAWN_RIM_RADIUS})`}>
        <Circle r={DRAWN_RIM_RADIUS} fill="#111827" stroke="#C3CCD9" strokeWidth={3} />
        <Circle r={29.5} fill="#3B4658" />
        <Path
          d="M22 -16A27 27 0 0 1 25.4 10"
          fill="none"
          stroke="#EF4444"
          strokeWidth={9}
          strokeLinecap="round"
        />
        {SPOKE_ANGLES.map(angle => (
          <Path
            key={angle}
            d="M-3 -6L-9 -40M3 -6L9 -40"
            transform={`rotate(${angle})`}
            stroke="#D5DCE6"
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        <Circle r={6.75} fill="#1E293B" stroke="#D5DCE6" strokeWidth={4.5} />
      </G>
    </G>
  );
}
