import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, spacing, useTheme } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  icon,
  trailing,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text },
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailingButton}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField(
  props: TextFieldProps & { value: string; onChangeText(text: string): void },
) {
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear"
            onPress={() => props.onChangeText('')}
            style={styles.trailingButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  trailingButton: { marginRight: -10 },
});
