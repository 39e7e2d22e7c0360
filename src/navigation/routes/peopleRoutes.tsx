import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { FollowListScreen } from '../../screens/profile/FollowListScreen';
import { FollowRequestsScreen } from '../../screens/profile/FollowRequestsScreen';
import { PeopleSearchScreen } from '../../screens/profile/PeopleSearchScreen';
import { UserProfileScreen } from '../../screens/profile/UserProfileScreen';
import { BlockedUsersScreen } from '../../screens/settings/BlockedUsersScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { FollowListArg } from '../../services/api/peopleLists';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type PeopleParamList = {
  UserProfile: { userId: string };
  FollowList: FollowListArg & { handle: string };
  FollowRequests: undefined;
  PeopleSearch: undefined;
  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const peopleScreens = (
  <>
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
    <Stack.Screen name="FollowList" component={FollowListScreen} />
    <Stack.Screen name="FollowRequests" component={FollowRequestsScreen} />
    <Stack.Screen name="PeopleSearch" component={PeopleSearchScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  </>
);
