import { useRef, type RefObject } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { serializeApiError } from '../services/api/apiError';
import { getErrorMessage } from '../services/errorMessages';
import { useAnnouncement } from './useAnnouncement';

interface FormSubmit {
  submitForm(): Promise<void>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Changes at once, where `isSubmitting` waits for a render. */
  isSubmittingRef: RefObject<boolean>;
  /** A failure that belongs to no field. */
  formError: string | undefined;
}

/** Validates and submits once at a time. A refusal appears beside the field that it names. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => void | Promise<void>,
): FormSubmit {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const isSubmittingRef = useRef(false);
  useAnnouncement(errors.root?.message);

  function showFailure(error: unknown): void {
    const fieldName = Object.keys(serializeApiError(error).fieldErrors ?? {}).find(
      name => name in form.getValues(),
    );
    form.setError((fieldName as FieldPath<Values> | undefined) ?? 'root', {
      message: getErrorMessage(error),
    });
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(values => onSubmit(values))();
    } catch (error) {
      showFailure(error);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { submitForm, isDirty, isSubmitting, isSubmittingRef, formError: errors.root?.message };
}
