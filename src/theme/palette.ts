const lightColors = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  accent: '#4F46E5',
  accentSurface: '#4F46E51A',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  textMuted: '#5B6B82',
  success: '#047857',
  successSurface: '#DCF5EA',
  warning: '#92400E',
  warningSurface: '#FBEDD5',
  danger: '#DC2626',
  dangerSurface: '#FFF6F6',
  premium: '#A16207',
  premiumSurface: '#FEF9E0',
  legendary: '#A16207',
  epic: '#7E22CE',
  rare: '#1D4ED8',
  uncommon: '#047857',
  coffee: '#B45309',
  night: '#7C3AED',
  track: '#DC2626',
  other: '#0F766E',
  artworkBackdrop: '#E2E8F0',
  artworkGlow: '#FFFFFF',

  // These are the same in both themes.
  dangerFill: '#DC2626',
  premiumFill: '#FFD700',
  successFill: '#34D399',
  warningFill: '#FBBF24',
  /** Text on premiumFill, successFill and warningFill. */
  onBrightFill: '#0F172A',
  /** Text and icons over a photo or a scrim. */
  onMedia: '#FFFFFF',
  mediaBackground: '#020617',
  scrim: '#0F172AA6',
  userLocation: '#3B82F6',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  accent: '#A5B4FC',
  accentSurface: '#6366F133',
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#283548',
  surfaceRaised: '#3B4A61',
  border: '#334155',
  text: '#F1F5F9',
  textMuted: '#9CABC0',
  success: '#34D399',
  successSurface: '#1B3F42',
  warning: '#FBBF24',
  warningSurface: '#3A3527',
  danger: '#F87171',
  dangerSurface: '#3A2835',
  premium: '#FFD700',
  premiumSurface: '#333323',
  legendary: '#FFD700',
  epic: '#C084FC',
  rare: '#60A5FA',
  uncommon: '#34D399',
  coffee: '#FBBF24',
  night: '#C4B5FD',
  track: '#F87171',
  other: '#5EEAD4',
  artworkBackdrop: '#253247',
  artworkGlow: '#5B6F8F',
};

export const PALETTES: Record<'light' | 'dark', Colors> = { light: lightColors, dark: darkColors };

/** Fills under white initials. */
export const AVATAR_COLORS = [
  '#4F46E5',
  '#0F766E',
  '#B45309',
  '#7C3AED',
  '#BE185D',
  '#0369A1',
  '#4D7C0F',
];

/** Adds an opacity from 0 to 1 to a #RRGGBB color. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
