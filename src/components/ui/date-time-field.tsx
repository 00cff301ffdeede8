import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useCalendars } from 'expo-localization';
import { Platform, useWindowDimensions } from 'react-native';
import { GUTTER } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useTheme } from '@/hooks/use-theme';
import { Button } from './button';

/** The width of the iOS wheel. It extends over the padding of its dialog, and shrinks on a narrower phone. */
const WHEEL_WIDTH = 330;

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export function DateTimeField({ mode, label, value, onChange }: DateTimeFieldProps) {
  const { isDark } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const wheelScale = Math.min(1, (useWindowDimensions().width - 2 * GUTTER) / WHEEL_WIDTH);
  const pickerProps = { mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date) };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        aria-label={label}
        style={{ width: WHEEL_WIDTH, alignSelf: 'center', transform: [{ scale: wheelScale }] }}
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
