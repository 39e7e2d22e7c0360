import type { PathProps } from 'react-native-svg';

const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const CAR_PART_STYLES = {
  highlight: { ...line, stroke: '#FFF', strokeOpacity: 0.38, strokeWidth: 2 },
  crease: {
    ...line,
    stroke: '#000',
    strokeOpacity: 0.08,
    strokeWidth: 10,
    transform: 'translate(0 6)',
  },
  doorSeam: { ...line, stroke: '#000', strokeOpacity: 0.35, strokeWidth: 1.5 },
  doorHandle: { fill: '#000', fillOpacity: 0.38 },
  trim: { fill: '#111827' },
  pillar: { fill: '#070A12' },
  headlight: { ...line, fill: '#F1F8FF', stroke: '#0F172A', strokeWidth: 2.5 },
  taillight: { ...line, fill: '#E11D48', stroke: '#4C0519', strokeWidth: 2.5 },
  sideGlass: { ...line, fill: '#1A2436', stroke: '#0B0F19', strokeWidth: 3 },
  windshield: { fill: '#1B2638' },
  windshieldFrame: { ...line, stroke: '#1E293B', strokeWidth: 9 },
  clearGlass: { fill: '#94A3B8', opacity: 0.4 },
  mirror: {
    ...line,
    fill: 'currentColor',
    stroke: '#0B0F19',
    strokeOpacity: 0.6,
    strokeWidth: 1.5,
  },
  rollHoop: { ...line, stroke: '#475569', strokeWidth: 7 },
  seat: { fill: '#7C4A2D' },
  steeringWheel: { ...line, stroke: '#0F172A', strokeWidth: 7 },
  rail: { ...line, stroke: '#1E293B', strokeWidth: 5 },
  wing: { fill: '#1E293B' },
} satisfies Record<string, PathProps>;

export type CarPartKind = keyof typeof CAR_PART_STYLES;
