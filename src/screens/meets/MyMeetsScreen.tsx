import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MeetCard } from '../../components/meets/MeetCard';
import { MeetCardSkeletons } from '../../components/meets/MeetCardSkeletons';
import {
  Column,
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootStackScreenProps } from '../../navigation/types';
import { useMyMeetPagesInfiniteQuery, type MyMeetListArg } from '../../services/api/meetLists';
import { getUserRegion } from '../../store/userRegion';
import { spacing } from '../../theme';

const SEGMENTS: { value: MyMeetListArg['list']; label: string }[] = [
  { value: 'going', label: 'Going' },
  { value: 'hosting', label: 'Hosting' },
  { value: 'history', label: 'History' },
];

const EMPTY_STATES = {
  going: {
    bodyStyle: 'roadster',
    title: 'No plans yet',
    message: "RSVP to a meet and we'll remind you an hour before it starts.",
  },
  hosting: {
    bodyStyle: 'coupe',
    title: 'Get people together',
    message: 'Pick a lot and a time, and your meet goes on the map.',
  },
  history: {
    bodyStyle: 'wagon',
    title: 'No past meets',
    message: 'Meets you joined or hosted stay here, ready for a recap.',
  },
} as const;

export function MyMeetsScreen({ navigation }: RootStackScreenProps<'MyMeets'>) {
  const { store } = useRuntime();
  const nowMs = useNow();
  const [list, setList] = useState<MyMeetListArg['list']>('going');
  const query = useMyMeetPagesInfiniteQuery({ list });

  const hostAction = {
    label: 'Host a meet',
    icon: 'add',
    onPress: () => navigation.navigate('MeetForm', { region: getUserRegion(store.getState()) }),
  } as const;
  const browseAction = {
    label: 'Find a meet',
    icon: 'map-outline',
    onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
  } as const;

  return (
    <Screen>
      <ScreenHeader title="My meets" actions={<IconButton variant="primary" {...hostAction} />} />
      <OfflineBanner />
      <Column paddingHorizontal="lg" style={styles.spaced}>
        <SegmentedControl segments={SEGMENTS} value={list} onChange={setList} />
      </Column>
      <PagedList
        key={list}
        query={query}
        renderItem={({ item }) => (
          <Column style={styles.spaced}>
            <MeetCard meet={item} nowMs={nowMs} />
          </Column>
        )}
        skeleton={<MeetCardSkeletons count={4} />}
        emptyState={
          <EmptyState
            {...EMPTY_STATES[list]}
            action={list === 'hosting' ? hostAction : browseAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.sm } });
