import { format, isValid, parse } from 'date-fns';
import type { CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/platform/datePicker';

export function BrowserDatePicker({
  mode,
  value,
  maximumDate,
  isDark,
  accentColor,
  onChange,
}: DatePickerProps) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const style: CSSProperties = {
    margin: 16,
    padding: 16,
    border: `1px solid ${accentColor}`,
    borderRadius: 12,
    background: 'none',
    font: '22px Inter-SemiBold',
    colorScheme: isDark ? 'dark' : 'light',
  };

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(value, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      style={style}
      onChange={event => {
        const date = parse(event.target.value, pattern, value);
        if (isValid(date)) {
          onChange(date);
        }
      }}
    />
  );
}
