import type { CarSummary } from '../services/api/generated/endpoints';
import type { Variants } from '../utils/variants';

/** Fills under the white text of a post without a photo. */
export const POST_TILE_FILLS: Variants<string> = [
  '#4F46E5',
  '#0F766E',
  '#7C3AED',
  '#0369A1',
  '#475569',
];

type CoverCar = Pick<CarSummary, 'bodyStyle' | 'paint'>;

interface ClubCoverDesign {
  backdrop: string;
  left: CoverCar;
  center: CoverCar;
  right: CoverCar;
}

export const CLUB_COVERS: Variants<ClubCoverDesign> = [
  {
    backdrop: '#4338CA',
    left: { bodyStyle: 'wagon', paint: '#15803D' },
    center: { bodyStyle: 'coupe', paint: '#F97316' },
    right: { bodyStyle: 'hatchback', paint: '#F1F5F9' },
  },
  {
    backdrop: '#0F766E',
    left: { bodyStyle: 'roadster', paint: '#DC2626' },
    center: { bodyStyle: 'coupe', paint: '#CBD5E1' },
    right: { bodyStyle: 'sedan', paint: '#FACC15' },
  },
  {
    backdrop: '#C2410C',
    left: { bodyStyle: 'hatchback', paint: '#F1F5F9' },
    center: { bodyStyle: 'sedan', paint: '#2563EB' },
    right: { bodyStyle: 'suv', paint: '#D6B98C' },
  },
  {
    backdrop: '#0369A1',
    left: { bodyStyle: 'sedan', paint: '#CBD5E1' },
    center: { bodyStyle: 'roadster', paint: '#DC2626' },
    right: { bodyStyle: 'coupe', paint: '#FACC15' },
  },
  {
    backdrop: '#7E22CE',
    left: { bodyStyle: 'pickup', paint: '#0D9488' },
    center: { bodyStyle: 'coupe', paint: '#FACC15' },
    right: { bodyStyle: 'wagon', paint: '#CBD5E1' },
  },
];
