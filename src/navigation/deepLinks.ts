import {
  CommonActions,
  getStateFromPath,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import { APP_LINK_PREFIX } from '../utils/appLinks';
import { garageLinkPaths } from './routes/garageRoutes';
import { meetLinkPaths } from './routes/meetRoutes';
import type { TabParamList } from './types';

const TAB_LINK_PATHS: Record<keyof TabParamList, string> = {
  Map: 'map',
  Garage: 'garage',
  Profile: 'profile',
};

const LINK_CONFIG = { screens: { ...TAB_LINK_PATHS, ...meetLinkPaths, ...garageLinkPaths } };

/** Returns the action that opens a hoodpin:// link, or undefined if no screen matches it. */
export function getLinkAction(url: string): NavigationAction | undefined {
  // A link sets only the parameters in its path: a query string could set any other.
  const [path = ''] = url.slice(APP_LINK_PREFIX.length).split(/[?#]/);
  const route =
    url.startsWith(APP_LINK_PREFIX) &&
    /^[\w/-]+$/.test(path) &&
    getStateFromPath(path, LINK_CONFIG)?.routes[0];
  if (!route) {
    return undefined;
  }
  return route.name in TAB_LINK_PATHS
    ? StackActions.popTo('Tabs', { screen: route.name })
    : CommonActions.navigate(route.name, route.params);
}
