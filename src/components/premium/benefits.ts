import type { PremiumBenefit } from '../../hooks/premium/usePremiumGate';
import type { IconName } from '../ui';

interface Benefit {
  /** The Paywall's heading when this benefit opened it. */
  headline: string;
  title: string;
  description: string;
  icon: IconName;
}

export const BENEFITS: Record<PremiumBenefit, Benefit> = {
  garage: {
    headline: 'Room for the next project',
    title: 'Unlimited garage',
    description: 'Free accounts keep two cars',
    icon: 'car-sport',
  },
  assistant: {
    headline: 'Know what to fit next',
    title: 'Build assistant',
    description: 'Ideas that fit your car and its mods',
    icon: 'sparkles',
  },
  scanner: {
    headline: 'See under the hood',
    title: 'Scan your car',
    description: 'Live gauges and check-engine codes',
    icon: 'speedometer',
  },
  liveries: {
    headline: 'Run your own colors',
    title: 'Profile liveries',
    description: 'Eight racing designs',
    icon: 'color-palette',
  },
};
