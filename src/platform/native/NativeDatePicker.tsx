import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker({
  isDark,
  accentColor,
  onChange,
  ...pickerProps
}: DatePickerProps) {
  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} onValueChange={(_event, date) => onChange(date)} />;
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
