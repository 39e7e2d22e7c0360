import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Build } from '../../hooks/garage/useBuild';
import { useCollapsingHeader } from '../../hooks/garage/useCollapsingHeader';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  buildLogRows,
  buildWishlistRows,
  filterParts,
  type BuildRow,
  type PartFilter,
} from '../../services/garage/buildRows';
import { spacing } from '../../theme';
import { getOnlyCurrency } from '../../utils/spending';
import { Button, Screen } from '../ui';
import { BuildEmptyState } from './BuildEmptyState';
import { BuildHeader } from './BuildHeader';
import { BuildListRow } from './BuildListRow';
import { BuildOverview } from './BuildOverview';
import { BuildTabs, type BuildTab } from './BuildTabs';
import { CarHero } from './CarHero';
import { PartFilterBar } from './PartFilterBar';
import { WishlistSummary } from './WishlistSummary';

const ADD_ACTIONS = {
  mods: { label: 'Add mod', screenName: 'ModForm' },
  wishlist: { label: 'Add to wishlist', screenName: 'WishItemForm' },
} as const;

/** A car's gallery, total, log and wishlist in one virtualized list. */
export function BuildView({ build, onRefresh }: { build: Build; onRefresh(): unknown }) {
  const { car, owner, mods, wishItems, photoUrlsById } = build;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const header = useCollapsingHeader();
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<BuildRow>>(null);
  const [tab, setTab] = useState<BuildTab>('mods');
  const [filter, setFilter] = useState<PartFilter | null>(null);
  const rows = useMemo(
    () =>
      tab === 'mods'
        ? buildLogRows(filterParts(mods, filter))
        : buildWishlistRows(filterParts(wishItems, filter)),
    [tab, mods, wishItems, filter],
  );
  const impliedCurrency = getOnlyCurrency(tab === 'mods' ? mods : wishItems);
  const addAction = ADD_ACTIONS[tab];

  function scrollToTabs(): void {
    listRef.current?.scrollToOffset({ offset: header.pinOffset, animated: !header.hasPinnedTabs });
  }

  function selectTab(nextTab: BuildTab): void {
    setTab(nextTab);
    scrollToTabs();
  }

  function toggleSearch(): void {
    setFilter(filter ? null : { text: '', category: null });
    scrollToTabs();
  }

  const tabs = (
    <BuildTabs
      build={build}
      tab={tab}
      isSearching={filter !== null}
      onTabChange={selectTab}
      onSearchToggle={toggleSearch}
    />
  );

  return (
    <Screen
      isFullBleed
      footer={
        !owner && (
          <Button
            icon="add"
            label={addAction.label}
            onPress={() => navigation.navigate(addAction.screenName, { carId: car.id })}
          />
        )
      }
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item }) => (
          <BuildListRow row={item} build={build} impliedCurrency={impliedCurrency} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={header.handleScroll}
        scrollEventThrottle={16}
        onLayout={header.handleListLayout}
        contentContainerStyle={{
          minHeight: header.minContentHeight,
          paddingBottom: insets.bottom + spacing.sm,
        }}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        ListEmptyComponent={
          <View>
            <BuildEmptyState build={build} tab={tab} />
          </View>
        }
        ListHeaderComponent={
          <>
            <View onLayout={header.handleOverviewLayout}>
              <CarHero
                car={car}
                photoUrls={photoUrlsById[car.id] ?? []}
                height={header.heroHeight}
              />
              <View style={styles.overview}>
                <BuildOverview build={build} />
              </View>
            </View>
            <View onLayout={header.handleTabsLayout}>
              {header.hasPinnedTabs ? <View style={{ height: header.tabsHeight }} /> : tabs}
            </View>
            {filter && <PartFilterBar filter={filter} onChange={setFilter} />}
            {!filter && tab === 'wishlist' && wishItems.length > 0 && (
              <View style={styles.summary}>
                <WishlistSummary mods={mods} wishItems={wishItems} />
              </View>
            )}
          </>
        }
      />
      <BuildHeader build={build} isSolid={header.isSolid}>
        {header.hasPinnedTabs && tabs}
      </BuildHeader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
