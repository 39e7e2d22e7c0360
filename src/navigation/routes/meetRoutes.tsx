import { HomeCityScreen } from '../../screens/meets/HomeCityScreen';
import { MeetAttendeesScreen } from '../../screens/meets/MeetAttendeesScreen';
import { MeetDetailScreen } from '../../screens/meets/MeetDetailScreen';
import { MeetFormScreen } from '../../screens/meets/MeetFormScreen';
import { MyMeetsScreen } from '../../screens/meets/MyMeetsScreen';
import type { Meet } from '../../services/api/generated/endpoints';
import type { AttendeeListArg } from '../../services/api/meetLists';
import type { MapRegion } from '../../utils/geo';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type MeetParamList = {
  MeetDetail: { meetId: string };
  MeetAttendees: AttendeeListArg;
  MyMeets: undefined;
  HomeCity: undefined;
  /** `region` is where the place picker opens. The form edits `meet`, or starts as a copy of `template`. */
  MeetForm: { region: MapRegion; meet?: Meet; template?: Meet };
};

export const meetScreens = (
  <>
    <Stack.Screen name="MeetDetail" component={MeetDetailScreen} />
    <Stack.Screen name="MeetForm" component={MeetFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="MeetAttendees" component={MeetAttendeesScreen} />
    <Stack.Screen name="MyMeets" component={MyMeetsScreen} />
    <Stack.Screen name="HomeCity" component={HomeCityScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
