import { StackActions, useNavigation } from '@react-navigation/native';
import { useProfile } from '../../hooks/people/useProfile';
import { useGetFollowRequestCountQuery } from '../../services/api/generated/endpoints';
import { selectIsPremium, selectMe } from '../../store/account/accountSlice';
import { selectCarSummaries } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/text';
import { ProfilePosts } from '../feed/ProfilePosts';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { Button, Column, IconButton, ListRow, OfflineBanner, RowGroup } from '../ui';
import { NoCarsCard } from './NoCarsCard';
import { ProfileCars } from './ProfileCars';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileLayout } from './ProfileLayout';
import { ProfileShortcuts } from './ProfileShortcuts';
import { ProfileStats } from './ProfileStats';

function FollowRequestsRow() {
  const navigation = useNavigation();
  const requestCount = useGetFollowRequestCountQuery().data?.requestCount;
  if (!requestCount) {
    return null;
  }
  return (
    <Column paddingHorizontal="lg">
      <RowGroup>
        <ListRow
          icon="person-add"
          title={formatCount(requestCount, 'follow request')}
          subtitle="Waiting for your answer"
          onPress={() => navigation.navigate('FollowRequests')}
        />
      </RowGroup>
    </Column>
  );
}

/** The identity comes from the stored account, so that the profile and Settings open offline. */
export function MyProfile({ hasBackButton }: { hasBackButton?: boolean }) {
  const navigation = useNavigation();
  const me = useAppSelector(selectMe);
  const isPremium = useAppSelector(selectIsPremium);
  const cars = useAppSelector(selectCarSummaries);
  const { profile, refreshProfile } = useProfile(me.id);

  return (
    <ProfileLayout
      title={me.displayName}
      liveryId={isPremium ? me.liveryId : null}
      hasBackButton={hasBackButton}
      onRefresh={refreshProfile}
      renderActions={variant => (
        <>
          <NotificationsButton variant={variant} />
          <IconButton
            icon="settings-outline"
            label="Settings"
            variant={variant}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
    >
      <ProfileIdentity
        user={{ ...me, isPremium }}
        actions={
          <Button
            isCompact
            variant="secondary"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      />
      <OfflineBanner />
      <ProfileStats profile={profile} isMine />
      <FollowRequestsRow />
      <ProfileShortcuts />
      <ProfileCars
        cars={cars}
        fallback={
          <NoCarsCard
            title="Show your build"
            subtitle="Add a car to your garage."
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Garage' }))}
          />
        }
      />
      <Column paddingHorizontal="lg">
        <ProfilePosts userId={me.id} />
      </Column>
    </ProfileLayout>
  );
}
