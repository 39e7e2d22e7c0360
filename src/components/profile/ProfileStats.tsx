import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../services/api/generated/endpoints';
import type { FollowListArg } from '../../services/api/peopleLists';
import { spacing } from '../../theme';
import { formatCompactCount } from '../../utils/compactCount';
import { Card, PressableScale, Text } from '../ui';

interface StatProps {
  singular: string;
  plural?: string;
  /** Null while hidden or not loaded. */
  count: number | null;
  onPress?(): void;
}

function Stat({ singular, plural = `${singular}s`, count, onPress }: StatProps) {
  const content = (
    <>
      <Text
        variant="figure"
        color={count === null ? 'textMuted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {count === null ? '—' : formatCompactCount(count)}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {count === 1 ? singular : plural}
      </Text>
    </>
  );
  return onPress ? (
    <PressableScale onPress={() => onPress()} style={styles.stat}>
      {content}
    </PressableScale>
  ) : (
    <View accessible style={styles.stat}>
      {content}
    </View>
  );
}

export function ProfileStats({ profile, isMine }: { profile?: Profile; isMine?: boolean }) {
  const navigation = useNavigation();
  const unlockedProfile = profile?.isLocked ? undefined : profile;

  function openList({ id, handle }: Profile, list: FollowListArg['list']): void {
    navigation.dispatch(StackActions.push('FollowList', { userId: id, handle, list }));
  }

  function openCollection({ id }: Profile): void {
    navigation.navigate('Collection', isMine ? {} : { userId: id });
  }

  return (
    <Card style={styles.card}>
      <Stat
        singular="Follower"
        count={profile?.followerCount ?? null}
        onPress={unlockedProfile && (() => openList(unlockedProfile, 'followers'))}
      />
      <Stat
        singular="Following"
        plural="Following"
        count={profile?.followingCount ?? null}
        onPress={unlockedProfile && (() => openList(unlockedProfile, 'following'))}
      />
      <Stat
        singular="Meet"
        count={profile?.meetCount ?? null}
        onPress={isMine ? () => navigation.navigate('MyMeets') : undefined}
      />
      <Stat
        singular="Point"
        count={profile?.points ?? null}
        onPress={unlockedProfile && (() => openCollection(unlockedProfile))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: spacing.lg, paddingHorizontal: spacing.xs },
  stat: { flex: 1, alignItems: 'center', paddingVertical: 10 },
});
