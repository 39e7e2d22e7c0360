import { AddGroupMembersScreen } from '../../screens/messages/AddGroupMembersScreen';
import { DirectThreadScreen } from '../../screens/messages/DirectThreadScreen';
import { NameGroupScreen } from '../../screens/messages/NameGroupScreen';
import { NewGroupScreen } from '../../screens/messages/NewGroupScreen';
import { NewMessageScreen } from '../../screens/messages/NewMessageScreen';
import { RenameGroupScreen } from '../../screens/messages/RenameGroupScreen';
import { ShareMeetScreen } from '../../screens/messages/ShareMeetScreen';
import { ThreadDetailsScreen } from '../../screens/messages/ThreadDetailsScreen';
import { ThreadScreen } from '../../screens/messages/ThreadScreen';
import type { Thread, UserSummary } from '../../services/api/generated/endpoints';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type MessageParamList = {
  Thread: { threadId: string };
  /** Opens or creates the direct thread with a user. */
  DirectThread: { userId: string };
  ThreadDetails: { threadId: string };
  NewMessage: undefined;
  NewGroup: undefined;
  NameGroup: { members: UserSummary[] };
  RenameGroup: { group: Thread };
  AddGroupMembers: { group: Thread };
  ShareMeet: { meetId: string };
};

export const messageScreens = (
  <>
    <Stack.Screen name="Thread" component={ThreadScreen} />
    {/* Thread replaces this screen, and brings the one transition. */}
    <Stack.Screen
      name="DirectThread"
      component={DirectThreadScreen}
      options={{ animation: 'none' }}
    />
    <Stack.Screen name="ThreadDetails" component={ThreadDetailsScreen} />
    <Stack.Screen name="NewMessage" component={NewMessageScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="NewGroup" component={NewGroupScreen} />
    <Stack.Screen name="NameGroup" component={NameGroupScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="RenameGroup" component={RenameGroupScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="AddGroupMembers" component={AddGroupMembersScreen} />
    <Stack.Screen name="ShareMeet" component={ShareMeetScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
