import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Meet } from '../../services/api/generated/endpoints';
import { useAttendeePagesInfiniteQuery, type AttendeeListArg } from '../../services/api/meetLists';
import { radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/locale';
import { Column, EmptyState, ErrorState, SegmentedControl, Skeleton, usePagedItems } from '../ui';
import { ATTENDEE_CARD_WIDTH, AttendeeCard } from './AttendeeCard';

const EMPTY_STATES = {
  'check-ins': { title: 'Nobody has checked in', message: 'Cars show up here as they arrive.' },
  rsvps: { title: 'No RSVPs yet', message: 'Be the first to say you are going.' },
};

function AttendeeCarousel({ meetId, list }: AttendeeListArg) {
  const query = useAttendeePagesInfiniteQuery({ meetId, list });
  const attendees = usePagedItems(query);

  if (!attendees && query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (attendees?.length === 0) {
    return <EmptyState {...EMPTY_STATES[list]} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.carousel}
    >
      {attendees?.map(attendee => <AttendeeCard key={attendee.id} attendee={attendee} />) ??
        [0, 1, 2].map(index => (
          <Skeleton
            key={index}
            width={ATTENDEE_CARD_WIDTH}
            height={136}
            borderRadius={radius.card}
          />
        ))}
    </ScrollView>
  );
}

export function AttendeeSection({ meet }: { meet: Meet }) {
  const [list, setList] = useState<AttendeeListArg['list']>(
    meet.status === 'upcoming' ? 'rsvps' : 'check-ins',
  );
  return (
    <Column>
      <Column paddingHorizontal="lg">
        <SegmentedControl
          segments={[
            { value: 'check-ins', label: `Here now · ${formatNumber(meet.presentCount)}` },
            { value: 'rsvps', label: `Going · ${formatNumber(meet.rsvpCount)}` },
          ]}
          value={list}
          onChange={setList}
        />
      </Column>
      <AttendeeCarousel meetId={meet.id} list={list} />
    </Column>
  );
}

const styles = StyleSheet.create({
  carousel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
