import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && (
            <Text variant="label" color="textMuted">
              {' optional'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface SelectFieldProps extends FieldProps {
  icon: IconName;
  value: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or on another screen. */
export function SelectField({
  icon,
  value,
  placeholder,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalidBox]}
      >
        <Icon name={icon} color="textMuted" />
        <Text color={value ? 'text' : 'textMuted'} numberOfLines={1}>
          {value ?? placeholder}
        </Text>
      </PressableScale>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentSurface}` },
  invalidBox: { borderColor: colors.danger },
}));
