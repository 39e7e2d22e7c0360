import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function createPicker(onChange = jest.fn()): ReactElement {
  return (
    <NativeDatePicker
      mode="date"
      value={new Date()}
      isDark
      accentColor="indigo"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

it.each(['ios', 'android'] as const)(
  'reports the picked date without the event on %s',
  platform => {
    Platform.OS = platform;
    const onChange = jest.fn();
    render(createPicker(onChange));

    fireEvent(screen.root, 'valueChange', {}, new Date('2026-05-01T12:00:00Z'));

    expect(onChange).toHaveBeenCalledWith(new Date('2026-05-01T12:00:00Z'));
  },
);

it("keeps the Android dialog's callbacks across renders", () => {
  Platform.OS = 'android';
  render(createPicker());
  const { onValueChange, onDismiss } = screen.root.props;

  screen.rerender(createPicker());

  expect(screen.root.props.onValueChange).toBe(onValueChange);
  expect(screen.root.props.onDismiss).toBe(onDismiss);
});
