import { RefreshControl, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MeetRecaps } from '../../components/feed/MeetRecaps';
import { StillMap } from '../../components/map/StillMap';
import { AttendeeSection } from '../../components/meets/AttendeeSection';
import { EndedMeetActions } from '../../components/meets/EndedMeetActions';
import { MeetActionBar } from '../../components/meets/MeetActionBar';
import { MeetHeader } from '../../components/meets/MeetHeader';
import { MeetMarker } from '../../components/meets/MeetMarker';
import { MeetOverview } from '../../components/meets/MeetOverview';
import { MyCarRow } from '../../components/meets/MyCarRow';
import { Button, Column, LoadingScreen, OfflineBanner, Screen, Text } from '../../components/ui';
import { useMeetRoom } from '../../hooks/meets/useMeetRoom';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useGetMeetQuery } from '../../services/meets/meetApi';
import { createThemedStyles, radius, spacing } from '../../theme';
import { createRegion, STREET_SPAN_DEGREES } from '../../utils/geo';
import { getMeetStatus } from '../../utils/meetTime';

const MAP_HEIGHT = 148;

export function MeetDetailScreen({ navigation, route }: RootStackScreenProps<'MeetDetail'>) {
  const { meetId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nowMs = useNow();
  const { currentData: meet, error, refetch } = useGetMeetQuery({ meetId });
  const refreshProps = usePullToRefresh(refetch);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  useMeetRoom(meetId);

  if (!meet || isAccessError(error)) {
    return <LoadingScreen title="Meet" error={error} onRetry={refetch} />;
  }
  const status = getMeetStatus(meet, nowMs);
  const isEnded = status === 'ended';

  return (
    <Screen
      isFullBleed
      footer={isEnded ? <EndedMeetActions meet={meet} /> : <MeetActionBar meet={meet} />}
    >
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
      >
        <StillMap
          region={createRegion(meet, STREET_SPAN_DEGREES / 2)}
          height={insets.top + MAP_HEIGHT}
          padding={{ top: insets.top + spacing.xxl, bottom: radius.sheet }}
        >
          <MeetMarker coordinates={meet} type={meet.type} label="Meet location" />
        </StillMap>
        <View style={styles.content}>
          <OfflineBanner />
          <MeetOverview meet={meet} nowMs={nowMs} />
          {!isEnded && (meet.isGoing || meet.isCheckedIn) && <MyCarRow meet={meet} />}
          <AttendeeSection meet={meet} nowMs={nowMs} />
          <Column gap="lg" paddingHorizontal="lg" style={styles.description}>
            {meet.description ? (
              <Text color="textMuted" selectable>
                {meet.description}
              </Text>
            ) : null}
            {status === 'live' && (
              <Button
                variant="secondary"
                isCompact
                icon="images-outline"
                label="Post recap"
                onPress={() => navigation.navigate('PostComposer', { meetId })}
              />
            )}
          </Column>
          <MeetRecaps meetId={meetId} />
        </View>
      </Animated.ScrollView>
      <MeetHeader meet={meet} scrollOffset={scrollOffset} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    marginTop: -radius.sheet,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  description: { paddingBottom: spacing.xl },
}));
