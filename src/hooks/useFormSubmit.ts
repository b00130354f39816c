import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toFailure } from '../store/failure';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

export interface FormSubmission {
  submitForm(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | null;
  /** Increases with each refused submit. */
  failureCount: number;
}

/** Validates, calls `onValid`, and shows its rejection by the field or as `errorMessage`. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<void>,
): FormSubmission {
  const { haptics } = useServices();
  const { formatError } = useFormatters();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  // A second tap can arrive before `isSubmitting` has rendered.
  const isRunningRef = useRef(false);

  function signalFailure(): void {
    haptics.triggerFeedback('error');
    setFailureCount((count) => count + 1);
  }

  function showFailure(error: unknown): void {
    const fieldErrors = Object.entries(toFailure(error).fieldErrors ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    fieldErrors.forEach(([name, code]) => form.setError(name as Path<Input>, { message: code }));
    if (fieldErrors.length === 0) setErrorMessage(formatError(error));
    signalFailure();
  }

  async function submitForm(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setErrorMessage(null);
    await form.handleSubmit(onValid, signalFailure)().catch(showFailure);
    isRunningRef.current = false;
  }

  return { submitForm, isSubmitting: form.formState.isSubmitting, errorMessage, failureCount };
}
