import { set } from 'date-fns';
import { StyleSheet } from 'react-native';
import { Column, DateField, Field, Row } from '../ui';

interface DateTimeFieldProps {
  label: string;
  hint?: string;
  error?: string;
  value: Date;
  onChange(value: Date): void;
}

function combineDateAndTime(date: Date, time: Date): Date {
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

export function DateTimeField({ value, onChange, ...fieldProps }: DateTimeFieldProps) {
  return (
    <Field {...fieldProps}>
      <Row gap="sm">
        <Column style={styles.date}>
          <DateField
            label={`${fieldProps.label} date`}
            isLabelHidden
            mode="date"
            value={value}
            onChange={date => onChange(combineDateAndTime(date, value))}
          />
        </Column>
        <Column flex>
          <DateField
            label={`${fieldProps.label} time`}
            isLabelHidden
            mode="time"
            value={value}
            onChange={time => onChange(combineDateAndTime(value, time))}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ date: { flex: 1.2 } });
