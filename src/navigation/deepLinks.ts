import { getStateFromPath, StackActions, type NavigationAction } from '@react-navigation/native';
import { APP_LINK_PREFIX } from '../utils/appLinks';
import type { RootStackParamList, TabParamList } from './types';

const TAB_LINK_PATHS: Record<keyof TabParamList, string> = {
  Map: 'map',
  Garage: 'garage',
  Cruise: 'cruise',
  Feed: 'feed',
  Messages: 'messages',
  Profile: 'profile',
};

const SCREEN_LINK_PATHS = {
  MeetDetail: 'meets/:meetId',
  CarDetail: 'cars/:carId',
  UserProfile: 'users/:userId',
  FollowRequests: 'follow-requests',
  Notifications: 'notifications',
  PostDetail: 'posts/:postId',
  ClubDetail: 'clubs/:clubId',
  ClubMembers: 'clubs/:clubId/members',
  Thread: 'threads/:threadId',
  CruiseDetail: 'cruises/:cruiseId',
  JoinCruise: 'join/:inviteCode',
} satisfies Partial<Record<keyof RootStackParamList, string>>;

const LINK_PATHS: Record<string, string> = { ...TAB_LINK_PATHS, ...SCREEN_LINK_PATHS };

/** Returns the action that opens a hoodpin:// link, or undefined if no screen matches it. */
export function getLinkAction(url: string): NavigationAction | undefined {
  // A link sets only the parameters in its path: a query string could set any other.
  const [path = ''] = url.slice(APP_LINK_PREFIX.length).split(/[?#]/);
  const route =
    url.startsWith(APP_LINK_PREFIX) &&
    /^[\w/-]+$/.test(path) &&
    getStateFromPath(path, { screens: LINK_PATHS })?.routes[0];
  if (!route) {
    return undefined;
  }
  return route.name in TAB_LINK_PATHS
    ? StackActions.popTo('Tabs', { screen: route.name })
    : StackActions.push(route.name, route.params);
}

/** Returns the link path of a route, or undefined if no link opens it. */
export function getRoutePath({
  name,
  params,
}: {
  name: string;
  params?: object;
}): string | undefined {
  const values: Record<string, unknown> = { ...params };
  return LINK_PATHS[name]?.replace(/:(\w+)/, (_match, paramName) => String(values[paramName]));
}
