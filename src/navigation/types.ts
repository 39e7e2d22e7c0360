import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParamList } from './routes/authRoutes';
import type { ClubParamList } from './routes/clubRoutes';
import type { CommonParamList } from './routes/commonRoutes';
import type { CruiseParamList } from './routes/cruiseRoutes';
import type { FeedParamList } from './routes/feedRoutes';
import type { GarageParamList } from './routes/garageRoutes';
import type { MeetParamList } from './routes/meetRoutes';
import type { MessageParamList } from './routes/messageRoutes';
import type { PeopleParamList } from './routes/peopleRoutes';
import type { PremiumParamList } from './routes/premiumRoutes';
import type { ScannerParamList } from './routes/scannerRoutes';
import type { SpotParamList } from './routes/spotRoutes';

export type TabParamList = {
  Map: undefined;
  Garage: undefined;
  Cruise: undefined;
  Feed: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  ClubParamList &
  CommonParamList &
  CruiseParamList &
  FeedParamList &
  GarageParamList &
  MeetParamList &
  MessageParamList &
  PeopleParamList &
  PremiumParamList &
  ScannerParamList &
  SpotParamList;

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
