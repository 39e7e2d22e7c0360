import { useNavigation } from '@react-navigation/native';
import type { Build } from '../../hooks/garage/useBuild';
import { Button, Column, EmptyState } from '../ui';
import type { BuildTab } from './BuildTabs';

interface BuildEmptyStateProps {
  build: Build;
  tab: BuildTab;
}

export function BuildEmptyState({
  build: { car, owner, mods, wishItems },
  tab,
}: BuildEmptyStateProps) {
  const navigation = useNavigation();

  if ((tab === 'mods' ? mods : wishItems).length > 0) {
    return <EmptyState icon="search" title="No matches" message="Try another word or category." />;
  }
  if (tab === 'wishlist') {
    return owner ? (
      <EmptyState
        icon="bookmark-outline"
        title="Nothing planned"
        message={`${owner.displayName} has no parts on the wishlist.`}
      />
    ) : (
      <EmptyState
        icon="bookmark-outline"
        title="What's next?"
        message="Add the parts you plan to buy, and see what's left to spend."
      />
    );
  }
  if (owner) {
    return (
      <EmptyState
        icon="construct-outline"
        title="Still stock"
        message={`${owner.displayName} hasn't logged any mods.`}
      />
    );
  }
  return (
    <Column>
      <EmptyState
        icon="construct-outline"
        title="Still stock?"
        message="Log the first mod to start the build history."
      />
      <Button
        variant="link"
        isCompact
        icon="document-attach-outline"
        label="Import from a spreadsheet"
        onPress={() => navigation.navigate('ModImport', { carId: car.id })}
      />
    </Column>
  );
}
