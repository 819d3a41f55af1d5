import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type FormController, useFormController } from '@/components/form/use-form-controller';
import { showToast } from '@/components/ui/toast';
import { navigateBack } from '@/lib/navigation';
import { useServices } from '@/lib/services/context';

import { type ProviderInput, providerSchema, type ProviderValues } from './provider-schema';
import { saveProvider } from './save-provider';
import { runTrialReading } from './trial-reading';
import type { Provider } from '../queries';
import type { ReadingResult } from '../read-receipt';

type ProviderForm = {
  controller: FormController<ProviderValues>;
  trial: UseMutationResult<ReadingResult | null, Error, ProviderInput>;
  startTrial: () => Promise<void>;
};

/** The stored key is never loaded into the form. */
function toFormValues({ endpoint, model }: Provider): ProviderValues {
  return { endpoint, model, apiKey: '' };
}

function closeAfterSave(): void {
  showToast({ message: 'Provider saved' });
  navigateBack();
}

export function useProviderForm(provider: Provider): ProviderForm {
  const services = useServices();
  const [savedValues, setSavedValues] = useState(() => toFormValues(provider));

  // The variables of both mutations hold the key, and gcTime=0 drops them when the screen closes.
  const { mutateAsync: save } = useMutation({
    mutationFn: (input: ProviderInput) => saveProvider(services, input),
    gcTime: 0,
  });
  const controller = useFormController({
    defaultValues: savedValues,
    schema: providerSchema,
    save,
    onSaved: closeAfterSave,
  });
  const trial = useMutation({ mutationFn: saveAndRunTrial, gcTime: 0 });

  /** A reading uses only stored settings, so the trial saves the form first. */
  async function saveAndRunTrial(input: ProviderInput): Promise<ReadingResult | null> {
    await save(input);
    setSavedValues(toFormValues(input));
    controller.form.reset(toFormValues(input));

    return runTrialReading(services);
  }

  async function startTrial(): Promise<void> {
    const validation = providerSchema.safeParse(controller.form.state.values);
    if (!validation.success) {
      // Submitting invalid values saves nothing, and shows each field's error.
      return controller.submitForm();
    }

    Keyboard.dismiss();
    trial.mutate(validation.data);
  }

  return { controller, trial, startTrial };
}
