import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expectedResult) => {
  const connectivity = createConnectivity();
  const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  reportState({ isConnected } as NetInfoState);

  expect(connectivity.isOnline()).toBe(expectedResult);
});
