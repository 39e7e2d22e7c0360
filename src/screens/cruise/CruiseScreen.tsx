import { StyleSheet } from 'react-native';
import { CruiseHero } from '../../components/cruise/CruiseHero';
import { CurrentCruiseCard } from '../../components/cruise/CurrentCruiseCard';
import { PastCruiseCard } from '../../components/cruise/PastCruiseCard';
import {
  Column,
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  Skeleton,
  TabHeader,
  Text,
} from '../../components/ui';
import { usePastCruisePagesInfiniteQuery } from '../../services/cruise/pastCruises';
import { selectCurrentCruise } from '../../store/cruise/cruiseSlice';
import { useAppSelector } from '../../store/hooks';
import { radius, spacing } from '../../theme';

const PAST_CRUISE_HEIGHT = 102;

export function CruiseScreen() {
  const currentCruise = useAppSelector(selectCurrentCruise);
  const query = usePastCruisePagesInfiniteQuery();

  return (
    <Screen>
      <TabHeader title="Cruise" />
      <OfflineBanner />
      <PagedList
        query={query}
        renderItem={({ item }) => <PastCruiseCard cruise={item} />}
        ListHeaderComponent={
          <Column gap="xl" style={styles.listHeader}>
            {currentCruise ? <CurrentCruiseCard cruise={currentCruise} /> : <CruiseHero />}
            <Text role="heading" variant="section">
              Past cruises
            </Text>
          </Column>
        }
        skeleton={
          <Column accessible role="progressbar" aria-label="Loading" gap="sm">
            <Skeleton height={PAST_CRUISE_HEIGHT} borderRadius={radius.card} />
            <Skeleton height={PAST_CRUISE_HEIGHT} borderRadius={radius.card} />
          </Column>
        }
        emptyState={
          <EmptyState
            icon="trail-sign-outline"
            title="No past cruises"
            message="When a cruise ends, its route and drivers are kept here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
