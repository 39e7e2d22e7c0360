import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParamList } from './routes/authRoutes';
import type { GarageParamList } from './routes/garageRoutes';
import type { MeetParamList } from './routes/meetRoutes';
import type { PremiumParamList } from './routes/premiumRoutes';

export type TabParamList = {
  Map: undefined;
  Garage: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  MeetParamList &
  GarageParamList &
  PremiumParamList;

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
