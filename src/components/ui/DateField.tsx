import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DatePickerProps } from '../../platform/datePicker';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme';
import { formatDate } from '../../utils/locale';
import { formatTime } from '../../utils/time';
import { Button } from './Button';
import { SelectField, type FieldProps } from './Field';
import { Column } from './Layout';
import { Sheet } from './Sheet';

type DateFieldProps = FieldProps &
  Pick<DatePickerProps, 'mode' | 'value' | 'maximumDate' | 'onChange'>;

export function DateField({ mode, value, maximumDate, onChange, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const { isDark, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const pickerProps = {
    mode,
    value,
    maximumDate,
    isDark,
    accentColor: colors.accent,
    onDismiss: closePicker,
  };

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDialog(date: Date): void {
    closePicker();
    onChange(date);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={
          mode === 'date'
            ? formatDate(value, { month: 'short', day: 'numeric', year: 'numeric' })
            : formatTime(value)
        }
        onPress={openPicker}
      />
      {Platform.OS === 'android' ? (
        isOpen && <DatePicker {...pickerProps} onChange={confirmDialog} />
      ) : (
        <Sheet isOpen={isOpen} title={fieldProps.label} onClose={closePicker}>
          <Column align="center">
            <DatePicker {...pickerProps} onChange={onChange} />
          </Column>
          <Button label="Done" onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
