import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeProviders } from '../../src/components/RuntimeProviders';
import { ServicesContext } from '../../src/platform/services';
import type { TestRuntime } from './createTestRuntime';

const Stack = createNativeStackNavigator();

/** Renders one screen. It is the only route, so each attempt to leave it ends up in `navigationActions`. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  runtime: TestRuntime,
  params?: object,
) {
  const navigationActions: NavigationAction[] = [];
  await renderAsync(
    <ServicesContext value={runtime.services}>
      <GestureHandlerRootView>
        <runtime.services.SafeAreaProvider>
          <RuntimeProviders runtime={runtime}>
            <NavigationContainer onUnhandledAction={action => navigationActions.push(action)}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen
                  name="ScreenUnderTest"
                  component={Screen as ComponentType}
                  initialParams={params}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </RuntimeProviders>
        </runtime.services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  return { navigationActions, user: userEvent.setup() };
}
