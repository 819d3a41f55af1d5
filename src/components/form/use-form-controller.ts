import {
  type ReactFormExtendedApi,
  revalidateLogic,
  type StandardSchemaV1,
  useForm,
} from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';

import { useServices } from '@/lib/services/context';
import { getUserMessage } from '@/lib/user-error';

import { showToast } from '../ui/toast';

const SAVE_FAILURE_MESSAGE =
  'What you typed is still here. Check that your phone has free space, then try again.';

/** A TanStack form with one validator, `onDynamic`. The other type arguments are unused validators. */
export type SchemaForm<Values> = ReactFormExtendedApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  StandardSchemaV1<Values, unknown>,
  undefined,
  undefined,
  unknown
>;

type FormControllerOptions<Values, Input, Result> = {
  defaultValues: Values;
  /** Converts the form's text to the typed input of `save`. */
  schema: ZodType<Input, Values>;
  save: (input: Input) => Promise<Result>;
  /** Must navigate away: after a successful save the form accepts no further submission. */
  onSaved: (result: Result, input: Input) => void;
};

export type FormController<Values> = {
  form: SchemaForm<Values>;
  saveErrorMessage: string | null;
  invalidSubmissionCount: number;
  submitForm: () => Promise<void>;
  /** Lets the next navigation leave without the discard dialog, as after a deletion. */
  allowExit: () => void;
  isExitAllowed: () => boolean;
};

/** Validates on submit and then on each change, and saves at most once. */
export function useFormController<Values, Input, Result>({
  defaultValues,
  schema,
  save,
  onSaved,
}: FormControllerOptions<Values, Input, Result>): FormController<Values> {
  const { playHaptic } = useServices();
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const [invalidSubmissionCount, setInvalidSubmissionCount] = useState(0);
  const isExitAllowedRef = useRef(false);

  function allowExit(): void {
    isExitAllowedRef.current = true;
  }

  async function saveValues(values: Values): Promise<void> {
    try {
      const input = schema.parse(values);
      const result = await save(input);
      playHaptic('success');
      allowExit();
      onSaved(result, input);
    } catch (error) {
      playHaptic('error');
      setSaveErrorMessage(getUserMessage(error, SAVE_FAILURE_MESSAGE));
    }
  }

  function reportInvalidValues(): void {
    playHaptic('error');
    showToast({ tone: 'danger', message: 'Check the marked fields' });
    setInvalidSubmissionCount((count) => count + 1);
  }

  const validator: StandardSchemaV1<Values, unknown> = schema;
  const form: SchemaForm<Values> = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validator },
    onSubmit: ({ value }) => saveValues(value),
    onSubmitInvalid: reportInvalidValues,
  });

  async function submitForm(): Promise<void> {
    if (form.state.isSubmitting || isExitAllowedRef.current) {
      return;
    }

    Keyboard.dismiss();
    setSaveErrorMessage(null);
    await form.handleSubmit();
  }

  return {
    form,
    saveErrorMessage,
    invalidSubmissionCount,
    submitForm,
    allowExit,
    isExitAllowed: () => isExitAllowedRef.current,
  };
}
