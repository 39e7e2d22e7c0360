import type { ComponentType, PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export function createSafeAreaProvider(
  top: number,
  bottom: number,
): ComponentType<PropsWithChildren> {
  const insets = { top, bottom, left: 0, right: 0 };
  return function FixedSafeAreaProvider({ children }) {
    const { width, height } = useWindowDimensions();
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
