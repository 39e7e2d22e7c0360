import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../datePicker';

/** Keeps its first props, because the library resets an open dialog whenever a callback changes. */
function AndroidDialog({
  onChange,
  ...pickerProps
}: Omit<DatePickerProps, 'isDark' | 'accentColor'>) {
  const [initialProps] = useState({
    ...pickerProps,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  });
  return <DateTimePicker {...initialProps} />;
}

export function NativeDatePicker({
  isDark,
  accentColor,
  onChange,
  ...pickerProps
}: DatePickerProps) {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...pickerProps} onChange={onChange} />;
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
