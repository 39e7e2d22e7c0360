import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { spacing } from '../../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { ScreenHeader } from './Header';
import { ActionBar, Screen } from './Screen';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'destructive';
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves, then navigates. If it rejects, the error is shown and the draft is kept. */
  onSubmit(values: Output): void | Promise<void>;
  /** False where the screen has its own useDiscardGuard. */
  hasDiscardGuard?: boolean;
  children: ReactNode;
}

/** A form that stays above the keyboard, submits once, and asks before discarding edits. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  submitLabel,
  submitVariant,
  form,
  onSubmit,
  hasDiscardGuard = true,
  children,
}: FormScreenProps<Values, Output>) {
  const insets = useSafeAreaInsets();
  const { submitForm, isSubmitting, isSubmittingRef, isDirty, formError } = useFormSubmit(
    form,
    onSubmit,
  );
  const [footerHeight, setFooterHeight] = useState(0);

  useDiscardGuard(hasDiscardGuard && isDirty, {
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    isSavingRef: isSubmittingRef,
  });

  return (
    <Screen>
      <ScreenHeader title={title} backIcon="close" />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>
          {formError ? <Banner tone="danger" message={formError} /> : null}
          <Button
            variant={submitVariant}
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
