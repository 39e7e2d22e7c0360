import { MeetDetailScreen } from '../../screens/meets/MeetDetailScreen';
import { MeetFormScreen } from '../../screens/meets/MeetFormScreen';
import type { Meet } from '../../services/api/generated/endpoints';
import type { MapRegion } from '../../utils/geo';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type MeetParamList = {
  MeetDetail: { meetId: string };
  MyMeets: undefined;
  HomeCity: undefined;
  /** `region` is where the place picker opens. With `meet`, the form edits it. */
  MeetForm: { region: MapRegion; meet?: Meet };
};

export const meetScreens = (
  <>
    <Stack.Screen name="MeetDetail" component={MeetDetailScreen} />
    <Stack.Screen name="MeetForm" component={MeetFormScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
