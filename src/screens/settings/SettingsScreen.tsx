import { PreferenceSettings } from '../../components/settings/PreferenceSettings';
import { PrivacySettings } from '../../components/settings/PrivacySettings';
import {
  Avatar,
  ListRow,
  OfflineBanner,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectIsPremium, selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>) {
  const me = useAppSelector(selectMe);
  const isPremium = useAppSelector(selectIsPremium);
  const signOut = useSignOut();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <OfflineBanner message="You're offline. Account changes need a connection." />
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar name={me.displayName} imageUrl={me.avatarUrl} />}
            title={me.displayName}
            subtitle={me.email ?? 'Signed in with Apple'}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            icon="diamond"
            iconColor="premium"
            title="Manage subscription"
            subtitle={isPremium ? 'Hoodpin Premium' : 'Free plan'}
            onPress={() => navigation.navigate('ManageSubscription')}
          />
        </RowGroup>
        <PrivacySettings />
        <PreferenceSettings />
        <RowGroup title="About">
          <ListRow
            icon="document-text"
            title="Terms of use"
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
          <ListRow
            icon="shield-checkmark"
            title="Privacy policy"
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </RowGroup>
        <RowGroup title="Account">
          {me.hasPassword && (
            <ListRow
              icon="key"
              title="Change password"
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          <ListRow icon="log-out" title="Sign out" trailing={null} onPress={signOut} />
          <ListRow
            icon="trash"
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
