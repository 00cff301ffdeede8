import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { RADII } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimeFieldProps } from './date-time-field';

/** The browser's own picker. It reports an invalid date while the input is incomplete. */
export function DateTimeField({ mode, label, value, onChange }: DateTimeFieldProps) {
  const { colors, isDark, getTextMetrics } = useTheme();
  const [initial] = useState(() => ({
    date: lightFormat(value, 'yyyy-MM-dd'),
    time: lightFormat(value, 'HH:mm'),
  }));
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={initial[mode]}
      onChange={({ target }) =>
        onChange(parseISO(mode === 'date' ? target.value : `${initial.date}T${target.value}:00`))
      }
      style={{
        minHeight: 48,
        padding: '0 14px',
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.control,
        background: colors.surface,
        color: colors.ink,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: FONT_FAMILIES.regular,
        fontSize: getTextMetrics('body').fontSize,
      }}
    />
  );
}
