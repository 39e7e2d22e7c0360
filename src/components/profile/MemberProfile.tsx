import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/people/useProfile';
import { useProfileMenu } from '../../hooks/people/useProfileMenu';
import type { Profile } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { ProfilePosts } from '../feed/ProfilePosts';
import { Card, Column, EmptyState, IconButton, LoadingScreen, OfflineBanner, Text } from '../ui';
import { FollowButton } from './FollowButton';
import { FollowRequestActions } from './FollowRequestActions';
import { MemberCars } from './MemberCars';
import { ProfileIdentity, ProfileSkeleton } from './ProfileIdentity';
import { ProfileLayout } from './ProfileLayout';
import { ProfileStats } from './ProfileStats';

function LockedState({ profile }: { profile: Profile }) {
  return profile.followStatus === 'pending' ? (
    <EmptyState
      icon="hourglass"
      title="Request sent"
      message={`You'll see their cars and posts once @${profile.handle} accepts.`}
    />
  ) : (
    <EmptyState
      icon="lock-closed"
      title="This profile is private"
      message={`Ask to follow @${profile.handle} to see their cars, posts and check-ins.`}
    />
  );
}

/** Another user's profile. */
export function MemberProfile({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const showProfileMenu = useProfileMenu();
  const { profile, error, refreshProfile } = useProfile(userId);

  if (!profile) {
    return error ? (
      <LoadingScreen title="Profile" error={error} onRetry={refreshProfile} />
    ) : (
      <ProfileLayout title="Profile" liveryId={null} hasBackButton onRefresh={refreshProfile}>
        <ProfileSkeleton />
      </ProfileLayout>
    );
  }
  return (
    <ProfileLayout
      title={profile.displayName}
      liveryId={profile.liveryId}
      hasBackButton
      onRefresh={refreshProfile}
      renderActions={variant => (
        <IconButton
          icon="ellipsis-horizontal"
          label="More"
          variant={variant}
          onPress={() => showProfileMenu(profile)}
        />
      )}
    >
      <ProfileIdentity
        user={profile}
        isFollowingMe={profile.incomingFollowStatus === 'accepted'}
        actions={
          <>
            <IconButton
              icon="chatbubble-outline"
              label="Message"
              onPress={() => navigation.navigate('DirectThread', { userId })}
            />
            <FollowButton user={profile} />
          </>
        }
      />
      <OfflineBanner />
      {profile.incomingFollowStatus === 'pending' && (
        <Card style={styles.requestCard}>
          <Text variant="bodyStrong">{`@${profile.handle} asked to follow you`}</Text>
          <FollowRequestActions user={profile} />
        </Card>
      )}
      <ProfileStats profile={profile} />
      {profile.isLocked ? (
        <LockedState profile={profile} />
      ) : (
        <>
          <MemberCars userId={userId} />
          <Column paddingHorizontal="lg">
            <ProfilePosts userId={userId} />
          </Column>
        </>
      )}
    </ProfileLayout>
  );
}

const styles = StyleSheet.create({
  requestCard: { gap: spacing.md, padding: spacing.md, marginHorizontal: spacing.lg },
});
