import { ClubDetailScreen } from '../../screens/clubs/ClubDetailScreen';
import { ClubFormScreen } from '../../screens/clubs/ClubFormScreen';
import { ClubMembersScreen } from '../../screens/clubs/ClubMembersScreen';
import { ClubsScreen } from '../../screens/clubs/ClubsScreen';
import type { Club } from '../../services/api/generated/endpoints';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type ClubParamList = {
  Clubs: undefined;
  ClubDetail: { clubId: string };
  ClubMembers: { clubId: string };
  /** With `club`, the form edits it. */
  ClubForm: { club?: Club };
};

export const clubScreens = (
  <>
    <Stack.Screen name="Clubs" component={ClubsScreen} />
    <Stack.Screen name="ClubDetail" component={ClubDetailScreen} />
    <Stack.Screen name="ClubMembers" component={ClubMembersScreen} />
    <Stack.Screen name="ClubForm" component={ClubFormScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
