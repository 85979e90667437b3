import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDependencies } from '@/context/DependenciesContext';
import { ApiError } from '@/services/api/errors';

import { useAsyncAction } from './useAsyncAction';

interface FormSubmitOptions<Values extends FieldValues, Output> {
  save(values: Output): Promise<unknown>;
  /** Runs after a successful save. The default closes the screen. */
  onSaved?(): void;
  /** Maps an API field to the form field that shows its error, where their names differ. */
  fieldNames?: Record<string, Path<Values>>;
  /** True while the screen holds input that is not yet a form value, such as a photo that is uploading. */
  hasPendingInput?: boolean;
}

export interface FormSubmit {
  submit(): void;
  isSubmitting: boolean;
  /** Increases when a submit has ended and its field errors, if any, are set. */
  submitCount: number;
}

/**
 * The life cycle of a form screen: validates, ignores a double tap, shows the server's errors beside
 * their fields, asks before discarding input, and closes the screen after saving.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { save, onSaved, fieldNames = {}, hasPendingInput = false }: FormSubmitOptions<Values, Output>,
): FormSubmit {
  const navigation = useNavigation();
  const { dialogs } = useDependencies();
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove((isDirty || hasPendingInput) && !isSaved, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you have entered here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // The screen closes in an effect, after the render that lifts usePreventRemove.
  const closeScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  /** Shows the errors that belong to fields of this form, and throws any other. */
  function showFieldErrors(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? (error.fields ?? {}) : {})
      .map(([apiName, message]) => ({ name: fieldNames[apiName] ?? (apiName as Path<Values>), message }))
      .filter(({ name }) => form.getValues(name) !== undefined);
    if (fieldErrors.length === 0) throw error;
    // The server's order is not the form's, so with several errors the focus could scroll away from the first.
    const shouldFocus = fieldErrors.length === 1;
    for (const { name, message } of fieldErrors) form.setError(name, { message }, { shouldFocus });
  }

  async function saveValues(values: Output): Promise<void> {
    await save(values);
    Keyboard.dismiss();
    setIsSaved(true);
  }

  const { run, isRunning } = useAsyncAction(async () => {
    if (!isSaved) await form.handleSubmit((values) => saveValues(values).catch(showFieldErrors))();
  });
  return { submit: () => run(), isSubmitting: isRunning, submitCount };
}
