import type { IconName } from '../components/ui/Icon';
import type { BodyStyle, ModCategory, WishItem } from '../services/api/generated/endpoints';

export const MOD_CATEGORIES: Record<
  ModCategory,
  { value: ModCategory; label: string; icon: IconName; color: string }
> = {
  engine: { value: 'engine', label: 'Engine', icon: 'flash', color: '#6366F1' },
  suspension: { value: 'suspension', label: 'Suspension', icon: 'git-commit', color: '#0EA5E9' },
  wheels: { value: 'wheels', label: 'Wheels', icon: 'aperture', color: '#F59E0B' },
  exterior: { value: 'exterior', label: 'Exterior', icon: 'car-sport', color: '#10B981' },
  interior: { value: 'interior', label: 'Interior', icon: 'body', color: '#EC4899' },
  electronics: {
    value: 'electronics',
    label: 'Electronics',
    icon: 'hardware-chip',
    color: '#A855F7',
  },
  other: { value: 'other', label: 'Other', icon: 'cube', color: '#64748B' },
};

export const WISH_PRIORITIES: { value: WishItem['priority']; label: string; icon: IconName }[] = [
  { value: 'next', label: 'Up next', icon: 'arrow-up-circle-outline' },
  { value: 'someday', label: 'Someday', icon: 'time-outline' },
];

export const BODY_STYLES: { value: BodyStyle; label: string }[] = [
  { value: 'coupe', label: 'Coupe' },
  { value: 'sedan', label: 'Sedan' },
  { value: 'hatchback', label: 'Hatchback' },
  { value: 'wagon', label: 'Wagon' },
  { value: 'roadster', label: 'Roadster' },
  { value: 'supercar', label: 'Supercar' },
  { value: 'suv', label: 'SUV' },
  { value: 'pickup', label: 'Pickup' },
];

export const PAINTS = {
  White: '#F1F5F9',
  Silver: '#CBD5E1',
  Gray: '#64748B',
  Black: '#1F2937',
  Red: '#DC2626',
  Orange: '#F97316',
  Yellow: '#FACC15',
  Lime: '#84CC16',
  Green: '#15803D',
  Teal: '#0D9488',
  'Light blue': '#38BDF8',
  Blue: '#2563EB',
  Purple: '#7C3AED',
  Sand: '#D6B98C',
};

export const BRAND_PAINT = '#A5B4FC';
