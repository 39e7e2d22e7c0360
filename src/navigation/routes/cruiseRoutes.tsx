import { CruiseDetailScreen } from '../../screens/cruise/CruiseDetailScreen';
import { CruiseFormScreen } from '../../screens/cruise/CruiseFormScreen';
import { JoinCruiseScreen } from '../../screens/cruise/JoinCruiseScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type CruiseParamList = {
  CruiseDetail: { cruiseId: string };
  CruiseForm: undefined;
  JoinCruise: { inviteCode?: string };
};

export const cruiseScreens = (
  <>
    <Stack.Screen name="CruiseDetail" component={CruiseDetailScreen} />
    <Stack.Screen name="CruiseForm" component={CruiseFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="JoinCruise" component={JoinCruiseScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
