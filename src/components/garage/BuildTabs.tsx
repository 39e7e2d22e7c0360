import { StyleSheet } from 'react-native';
import type { Build } from '../../hooks/garage/useBuild';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/locale';
import { Column, IconButton, OfflineBanner, Row, SegmentedControl } from '../ui';
import { SyncBanners } from './SyncBanners';

export type BuildTab = 'mods' | 'wishlist';

interface BuildTabsProps {
  build: Build;
  tab: BuildTab;
  isSearching: boolean;
  onTabChange(tab: BuildTab): void;
  onSearchToggle(): void;
}

export function BuildTabs({
  build: { car, owner, mods, wishItems },
  tab,
  isSearching,
  onTabChange,
  onSearchToggle,
}: BuildTabsProps) {
  return (
    <>
      {owner ? <OfflineBanner /> : <SyncBanners recordId={car.id} />}
      <Row gap="sm" paddingHorizontal="lg" style={styles.tabs}>
        <Column flex>
          <SegmentedControl
            segments={[
              { value: 'mods', label: `Mods · ${formatNumber(mods.length)}` },
              { value: 'wishlist', label: `Wishlist · ${formatNumber(wishItems.length)}` },
            ]}
            value={tab}
            onChange={onTabChange}
          />
        </Column>
        {(isSearching || mods.length + wishItems.length > 0) && (
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? 'Close search' : 'Search and filter'}
            onPress={onSearchToggle}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tabs: { paddingBottom: spacing.sm } });
