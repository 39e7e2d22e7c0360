import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAttendeeUpdates } from '../../hooks/meets/useAttendeeUpdates';
import type { Meet } from '../../services/api/generated/endpoints';
import { useAttendeePreviewQuery, type AttendeeListArg } from '../../services/api/meetLists';
import { radius, spacing } from '../../theme';
import { getMeetStatus } from '../../utils/meetTime';
import { formatAge } from '../../utils/time';
import { Column, EmptyState, ErrorState, SectionHeading, Skeleton } from '../ui';
import { AttendeeCard } from './AttendeeCard';
import { AttendeeTabs, getEmptyListText, type AttendeeList } from './AttendeeTabs';

const CARD_WIDTH = 160;
const CARD_HEIGHT = 142;
const IMAGE_HEIGHT = 90;

function AttendeeCarousel({
  isEnded,
  nowMs,
  ...listArg
}: AttendeeListArg & { isEnded: boolean; nowMs: number }) {
  const { currentData: page, error, refetch } = useAttendeePreviewQuery(listArg);
  useAttendeeUpdates(listArg);
  const showsArrival = listArg.list === 'check-ins' && !isEnded;

  if (!page && error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (page?.items.length === 0) {
    return <EmptyState icon="car-sport-outline" {...getEmptyListText(listArg.list, isEnded)} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.carousel}
    >
      {page?.items.map(attendee => (
        <AttendeeCard
          key={attendee.id}
          attendee={attendee}
          imageHeight={IMAGE_HEIGHT}
          note={showsArrival ? formatAge(attendee.at, nowMs) : undefined}
          style={styles.card}
        />
      )) ??
        [0, 1, 2].map(index => (
          <Skeleton
            key={index}
            width={CARD_WIDTH}
            height={CARD_HEIGHT}
            borderRadius={radius.card}
          />
        ))}
    </ScrollView>
  );
}

export function AttendeeSection({ meet, nowMs }: { meet: Meet; nowMs: number }) {
  const navigation = useNavigation();
  const status = getMeetStatus(meet, nowMs);
  const isEnded = status === 'ended';
  const hasOpened = meet.presentCount > 0 || (status !== 'upcoming' && !meet.isCancelled);
  const [chosenList, setChosenList] = useState<AttendeeList>();
  const list = chosenList ?? (hasOpened ? 'check-ins' : 'rsvps');

  return (
    <Column>
      <Column paddingHorizontal="lg">
        <SectionHeading
          title="The lineup"
          itemsName="attendees"
          onSeeAll={() => navigation.navigate('MeetAttendees', { meetId: meet.id, list })}
        />
        <AttendeeTabs meet={meet} isEnded={isEnded} value={list} onChange={setChosenList} />
      </Column>
      <AttendeeCarousel key={list} meetId={meet.id} list={list} isEnded={isEnded} nowMs={nowMs} />
    </Column>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { width: CARD_WIDTH },
});
