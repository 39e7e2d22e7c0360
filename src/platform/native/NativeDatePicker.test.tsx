import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('reports the picked date without the native event', () => {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      mode="date"
      value={new Date()}
      isDark
      accentColor="indigo"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );

  fireEvent(screen.root, 'valueChange', {}, new Date('2026-05-01T12:00:00Z'));

  expect(onChange).toHaveBeenCalledWith(new Date('2026-05-01T12:00:00Z'));
});
