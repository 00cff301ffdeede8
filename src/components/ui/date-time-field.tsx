import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useTheme } from '@/hooks/use-theme';
import { Button } from './button';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export function DateTimeField({ mode, label, value, onChange }: DateTimeFieldProps) {
  const { isDark } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const pickerProps = { mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date) };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        aria-label={label}
        display="spinner"
        locale="ja-JP"
        themeVariant={isDark ? 'dark' : 'light'}
      />
    );
  }
  return (
    <Button
      label={mode === 'date' ? COMMON_TEXT.formatDate(value) : lightFormat(value, 'HH:mm')}
      accessibilityHint={label}
      icon="create-outline"
      variant="tinted"
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24hourClock ?? true })}
    />
  );
}
