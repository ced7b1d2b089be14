import { useRef } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';

import { describeFieldError, isServerError } from '../api/errors';
import { useRequest } from '../hooks/useRequest';

/**
 * Returns the submit handler of a form. It validates, ignores a second press while a request is in
 * progress, shows the server's field errors beside their fields and any other failure in a toast.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<void>,
): () => void {
  const runRequest = useRequest();
  const isSubmitting = useRef(false);

  const isFormField = (name: string): name is FieldPath<Values> =>
    get(form.getValues(), name) !== undefined;

  function showFieldErrors(error: unknown): boolean {
    let isShown = false;
    for (const [name, fieldError] of Object.entries((isServerError(error) && error.fields) || {})) {
      if (!isFormField(name)) continue;
      form.setError(name, { message: describeFieldError(fieldError) }, { shouldFocus: true });
      isShown = true;
    }
    return isShown;
  }

  const validateAndSubmit = form.handleSubmit((values) =>
    runRequest(async () => {
      try {
        await submitValues(values);
      } catch (error) {
        if (!showFieldErrors(error)) throw error;
      }
    }),
  );

  return function submitForm() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    void validateAndSubmit().finally(() => (isSubmitting.current = false));
  };
}
