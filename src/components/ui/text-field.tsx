import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADII } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Row } from './stack';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Use it uncontrolled: writing `value` back disturbs kana-kanji conversion on iOS. */
export function TextField({ label, leading, trailing, ...inputProps }: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.frame}>
      {leading}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.inkMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="detail" color="wrong">
      {message}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, getTextMetrics }) => ({
  frame: {
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // The system font is deliberate: the bundled subset lacks characters that a learner may type.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: getTextMetrics('body').fontSize,
    color: colors.ink,
  },
}));
