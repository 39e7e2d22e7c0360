import type { Tone } from '../components/ui/Badge';
import type { IconName } from '../components/ui/Icon';
import type { MeetType } from '../services/api/generated/endpoints';

/** `fill` sits under white. For text and icons, use the theme color that is named after the type. */
export const MEET_TYPES: Record<
  MeetType,
  { value: MeetType; label: string; icon: IconName; fill: string; tone: Tone }
> = {
  coffee: { value: 'coffee', label: 'Coffee', icon: 'cafe', fill: '#B45309', tone: 'warning' },
  night: { value: 'night', label: 'Night', icon: 'moon', fill: '#7C3AED', tone: 'accent' },
  track: { value: 'track', label: 'Track', icon: 'flag', fill: '#DC2626', tone: 'danger' },
  other: { value: 'other', label: 'Other', icon: 'car-sport', fill: '#0F766E', tone: 'neutral' },
};

export const MEET_TYPE_OPTIONS = Object.values(MEET_TYPES).map(type => ({
  ...type,
  iconColor: type.value,
}));
