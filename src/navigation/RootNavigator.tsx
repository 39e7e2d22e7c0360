import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../platform/services';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme';
import { buildAppLink } from '../utils/appLinks';
import { getLinkAction, getRoutePath } from './deepLinks';
import { MemberEffects } from './MemberEffects';
import { onboardingScreens, signedOutScreens } from './routes/authRoutes';
import { clubScreens } from './routes/clubRoutes';
import { commonScreens } from './routes/commonRoutes';
import { cruiseScreens } from './routes/cruiseRoutes';
import { feedScreens } from './routes/feedRoutes';
import { garageScreens } from './routes/garageRoutes';
import { meetScreens } from './routes/meetRoutes';
import { messageScreens } from './routes/messageRoutes';
import { peopleScreens } from './routes/peopleRoutes';
import { premiumScreens } from './routes/premiumRoutes';
import { scannerScreens } from './routes/scannerRoutes';
import { spotScreens } from './routes/spotRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

const memberScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {clubScreens}
    {commonScreens}
    {cruiseScreens}
    {feedScreens}
    {garageScreens}
    {meetScreens}
    {messageScreens}
    {peopleScreens}
    {premiumScreens}
    {scannerScreens}
    {spotScreens}
  </>
);

interface RootNavigatorProps {
  /** A link to open as soon as a member is signed in. */
  pendingUrl: string | null;
  onPendingUrlChange(url: string | null): void;
}

export function RootNavigator({ pendingUrl, onPendingUrlChange }: RootNavigatorProps) {
  const { colors, isDark } = useTheme();
  const { hideLaunchScreen } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isSignedIn = useAppSelector(state => state.account.me !== null);
  const isMember = useAppSelector(state => Boolean(state.account.me?.handle));

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );

  function handleReady(): void {
    setIsReady(true);
    hideLaunchScreen();
  }

  useEffect(() => {
    if (pendingUrl && isReady && isMember) {
      const action = getLinkAction(pendingUrl);
      const currentRoute = navigationRef.getCurrentRoute();
      const isAlreadyOpen =
        currentRoute && buildAppLink(getRoutePath(currentRoute) ?? '') === pendingUrl;
      if (action && !isAlreadyOpen) {
        navigationRef.dispatch(action);
      }
      onPendingUrlChange(null);
    }
  }, [pendingUrl, isReady, isMember, navigationRef, onPendingUrlChange]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleReady}>
      {isMember && <MemberEffects />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && signedOutScreens}
        {isSignedIn && (isMember ? memberScreens : onboardingScreens)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
