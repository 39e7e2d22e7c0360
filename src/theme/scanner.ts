const LIGHT_GAUGE_COLORS = {
  rpm: '#4F46E5',
  speed: '#4F46E5',
  boost: '#0284C7',
  coolant: '#059669',
  throttle: '#D97706',
};

export type DialName = keyof typeof LIGHT_GAUGE_COLORS;

const DARK_GAUGE_COLORS: Record<DialName, string> = {
  rpm: '#818CF8',
  speed: '#818CF8',
  boost: '#38BDF8',
  coolant: '#34D399',
  throttle: '#FBBF24',
};

export function getGaugeColor(name: DialName, isDark: boolean): string {
  return (isDark ? DARK_GAUGE_COLORS : LIGHT_GAUGE_COLORS)[name];
}

export const ADAPTER_ARTWORK_COLORS = {
  body: '#4F46E5',
  bodyEdge: '#818CF8',
  socket: '#1E1B4B',
  socketEdge: '#C7D2FE',
  pin: '#FBBF24',
};
