export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  isDark: boolean;
  accentColor: string;
  onChange(value: Date): void;
  /** Called on Android when the user cancels the system dialog. */
  onDismiss(): void;
}
