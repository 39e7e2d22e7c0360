import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AttendeeCard } from '../../components/meets/AttendeeCard';
import { AttendeeTabs, getEmptyListText } from '../../components/meets/AttendeeTabs';
import {
  Column,
  EmptyState,
  LoadingScreen,
  OfflineBanner,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import { useAttendeeUpdates } from '../../hooks/meets/useAttendeeUpdates';
import { useMeetRoom } from '../../hooks/meets/useMeetRoom';
import { useNow } from '../../hooks/useNow';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useAttendeePagesInfiniteQuery } from '../../services/api/meetLists';
import { useGetMeetQuery } from '../../services/meets/meetApi';
import { radius, spacing } from '../../theme';
import { getMeetStatus } from '../../utils/meetTime';
import { formatAge } from '../../utils/time';

const IMAGE_HEIGHT = 108;

const gridSkeleton = (
  <Column accessible role="progressbar" aria-label="Loading">
    {[0, 1, 2].map(rowIndex => (
      <Row key={rowIndex}>
        {[0, 1].map(columnIndex => (
          <Column key={columnIndex} flex padding="xs">
            <Skeleton height={160} borderRadius={radius.card} />
          </Column>
        ))}
      </Row>
    ))}
  </Column>
);

export function MeetAttendeesScreen({ route }: RootStackScreenProps<'MeetAttendees'>) {
  const { meetId } = route.params;
  const nowMs = useNow();
  const [list, setList] = useState(route.params.list);
  const { currentData: meet, error, refetch } = useGetMeetQuery({ meetId });
  const query = useAttendeePagesInfiniteQuery({ meetId, list });
  useMeetRoom(meetId);
  useAttendeeUpdates({ meetId, list });

  if (!meet || isAccessError(error)) {
    return (
      <LoadingScreen title="The lineup" error={error} onRetry={refetch} skeleton={gridSkeleton} />
    );
  }
  const isEnded = getMeetStatus(meet, nowMs) === 'ended';
  const showsArrival = list === 'check-ins' && !isEnded;

  return (
    <Screen>
      <ScreenHeader title={meet.title} />
      <OfflineBanner />
      <Column paddingHorizontal="lg">
        <AttendeeTabs meet={meet} isEnded={isEnded} value={list} onChange={setList} />
      </Column>
      <Column flex style={styles.grid}>
        <PagedList
          key={list}
          query={query}
          numColumns={2}
          renderItem={({ item }) => (
            <Column padding="xs">
              <AttendeeCard
                attendee={item}
                imageHeight={IMAGE_HEIGHT}
                note={showsArrival ? formatAge(item.at, nowMs) : undefined}
              />
            </Column>
          )}
          skeleton={gridSkeleton}
          emptyState={<EmptyState bodyStyle="hatchback" {...getEmptyListText(list, isEnded)} />}
        />
      </Column>
    </Screen>
  );
}

// The negative margin offsets the cells' padding, so that the cards align with the screen margin.
const styles = StyleSheet.create({
  grid: { marginTop: spacing.xs, marginHorizontal: -spacing.xs },
});
