import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, size, spacing, typography, useTheme } from '../../theme';
import { MAX_FONT_SCALE, Text } from './Text';

const MAX_VISIBLE_LINE_COUNT = 5;
const BORDER_WIDTH = 1;
/** Makes a field with one line as high as the buttons beside it. */
const TEXT_INSET = (size.touchTarget - typography.body.lineHeight) / 2 - BORDER_WIDTH;

interface ComposerInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The rounded field beside a send button. It fills its row, and grows with its text. */
export function ComposerInput({ label, value, isInvalid, ...inputProps }: ComposerInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.field, isInvalid && styles.invalidField]}>
      {/* This invisible copy gives the field its height. The space keeps an empty last line. */}
      <Text aria-hidden numberOfLines={MAX_VISIBLE_LINE_COUNT} style={styles.sizer}>
        {`${value} `}
      </Text>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        value={value}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  field: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: size.touchTarget / 2,
    backgroundColor: isDark ? colors.background : colors.surface,
  },
  invalidField: { borderColor: colors.danger },
  sizer: { marginHorizontal: spacing.lg, marginVertical: TEXT_INSET, opacity: 0 },
  input: {
    ...typography.body,
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: TEXT_INSET,
    paddingBottom: TEXT_INSET,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
