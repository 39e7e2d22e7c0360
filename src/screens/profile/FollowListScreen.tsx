import { StyleSheet } from 'react-native';
import { FollowButton } from '../../components/profile/FollowButton';
import { UserRow } from '../../components/profile/UserRow';
import {
  Column,
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/ui';
import { useRemoveFollower } from '../../hooks/people/useRemoveFollower';
import type { RootStackScreenProps } from '../../navigation/types';
import { useFollowPagesInfiniteQuery, type FollowListArg } from '../../services/api/peopleLists';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

const SEGMENTS: { value: FollowListArg['list']; label: string }[] = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
];

const EMPTY_STATES = {
  followers: { title: 'No followers yet', message: 'People who follow this profile show up here.' },
  following: {
    title: 'Not following anyone',
    message: 'Builders this profile follows show up here.',
  },
};

export function FollowListScreen({ navigation, route }: RootStackScreenProps<'FollowList'>) {
  const { userId, handle, list } = route.params;
  const isMine = useAppSelector(state => selectMe(state).id === userId);
  const query = useFollowPagesInfiniteQuery({ userId, list });
  const removeFollower = useRemoveFollower();
  const searchAction = { label: 'Find people', onPress: () => navigation.navigate('PeopleSearch') };

  return (
    <Screen>
      <ScreenHeader title={`@${handle}`} />
      <OfflineBanner />
      <Column paddingHorizontal="lg">
        <SegmentedControl
          segments={SEGMENTS}
          value={list}
          onChange={value => navigation.setParams({ list: value })}
        />
      </Column>
      <PagedList
        key={list}
        query={query}
        renderItem={({ item }) => (
          <UserRow
            user={item}
            trailing={
              <Row>
                <FollowButton user={item} />
                {isMine && list === 'followers' && (
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={`Remove ${item.displayName}`}
                    onPress={() => removeFollower(item)}
                    style={styles.removeButton}
                  />
                )}
              </Row>
            }
          />
        )}
        emptyState={
          <EmptyState
            bodyStyle="coupe"
            {...EMPTY_STATES[list]}
            action={isMine ? searchAction : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.md } });
