import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it("maps a pattern to the library's feedback type", () => {
  haptics.playPattern('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
