import type { PremiumBenefit } from '../../hooks/premium/usePremiumGate';
import { Column, ListRow } from '../ui';
import { BENEFITS } from './benefits';

export function BenefitList({ firstBenefit = 'garage' }: { firstBenefit?: PremiumBenefit }) {
  const first = BENEFITS[firstBenefit];
  const others = Object.values(BENEFITS).filter(benefit => benefit !== first);
  return (
    <Column>
      {[first, ...others].map(({ title, description, icon }) => (
        <ListRow key={title} icon={icon} iconColor="premium" title={title} subtitle={description} />
      ))}
    </Column>
  );
}
