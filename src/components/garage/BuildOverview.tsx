import { useNavigation } from '@react-navigation/native';
import type { Build } from '../../hooks/garage/useBuild';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { Avatar, Button, Column, ListRow, Row, RowGroup } from '../ui';
import { InvestedCard } from './InvestedCard';

/** What sits between a car's gallery and its tabs. */
export function BuildOverview({ build: { car, owner, mods } }: { build: Build }) {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const hasHadPremium = useAppSelector(state => selectMe(state).premiumUntil !== null);
  const params = { carId: car.id };

  function openAssistant(): void {
    const navigate = () => navigation.navigate('Assistant', params);
    // The history stays readable after premium lapses.
    return hasHadPremium ? navigate() : requirePremium('assistant', navigate);
  }

  if (owner) {
    return (
      <Column gap="md">
        <RowGroup>
          <ListRow
            leading={<Avatar name={owner.displayName} imageUrl={owner.avatarUrl} />}
            title={owner.displayName}
            subtitle={`@${owner.handle}`}
            onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
          />
        </RowGroup>
        {car.showsPrices && mods.length > 0 && <InvestedCard car={car} mods={mods} />}
      </Column>
    );
  }
  return (
    <Column gap="md">
      <InvestedCard car={car} mods={mods} />
      <Row gap="sm">
        <Button
          variant="secondary"
          isCompact
          flex
          icon="sparkles"
          label="Ask assistant"
          onPress={openAssistant}
        />
        <Button
          variant="secondary"
          isCompact
          flex
          icon="speedometer"
          label="Scan car"
          onPress={() => requirePremium('scanner', () => navigation.navigate('Scanner', params))}
        />
      </Row>
    </Column>
  );
}
