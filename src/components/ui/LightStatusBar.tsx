import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** For dark content under the status bar. A covered screen stays mounted, so it checks the focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
