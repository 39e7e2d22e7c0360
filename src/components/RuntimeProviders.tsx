import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { Provider } from 'react-redux';
import { RuntimeContext } from '../hooks/useRuntime';
import { useServices } from '../platform/services';
import { useAppSelector } from '../store/hooks';
import type { Runtime } from '../store/runtime';
import { darkTheme, lightTheme, ThemeContext } from '../theme';
import { DialogProvider } from './ui/DialogProvider';
import { ToastProvider } from './ui/ToastProvider';

function ThemeProvider({ children }: PropsWithChildren) {
  const { setAppearance } = useServices();
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => setAppearance(appearance), [setAppearance, appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

/** The providers that depend on the signed-in user. */
export function RuntimeProviders({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <ThemeProvider>
          <ToastProvider>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </ThemeProvider>
      </Provider>
    </RuntimeContext>
  );
}
