import { useStore } from '@tanstack/react-form';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormScreen } from '@/components/form/form-screen';
import { Button } from '@/components/ui/button';
import { RecordLoader } from '@/components/ui/record-loader';
import { SectionHeader } from '@/components/ui/section-header';

import { ApiKeyField } from './api-key-field';
import { ConsentCard } from './consent-card';
import { ProviderFields } from './provider-fields';
import { TrialNotice } from './trial-notice';
import { useProviderForm } from './use-provider-form';
import { isSameOrigin } from '../endpoint';
import { useReaderSetup } from '../hooks';
import { getReaderStatus, type ReaderSetup } from '../reader-setup';

const TITLE = 'AI reading';

function AiReadingForm({ setup }: { setup: ReaderSetup }): ReactElement {
  const { controller, trial, startTrial } = useProviderForm(setup);
  const { form } = controller;
  const isUnchanged = useStore(form.store, (state) => state.isDefaultValue);
  const endpoint = useStore(form.store, (state) => state.values.endpoint);
  const hasTrialOutcome = trial.isError || (trial.isSuccess && isUnchanged);

  return (
    <FormScreen controller={controller} title={TITLE} saveLabel="Save">
      <ConsentCard setup={setup} />
      <ProviderFields form={form} />

      <SectionHeader title="API key" detail="Kept in secure storage" />
      <form.Field name="apiKey">
        {(field) => (
          <ApiKeyField
            field={field}
            keyState={setup.keyState}
            isOriginChanged={!isSameOrigin(setup.endpoint, endpoint)}
          />
        )}
      </form.Field>

      <View className="gap-3 pt-3">
        {hasTrialOutcome && (
          <TrialNotice status={getReaderStatus(setup)} result={trial.data} error={trial.error} />
        )}
        <Button
          label={trial.isPending ? 'Reading…' : 'Try with a receipt'}
          icon={Image}
          variant="surface"
          isBusy={trial.isPending}
          onPress={startTrial}
        />
      </View>
    </FormScreen>
  );
}

export function AiReadingScreen(): ReactElement {
  return (
    <RecordLoader query={useReaderSetup()} title={TITLE} recordName="setting">
      {(setup) => <AiReadingForm setup={setup} />}
    </RecordLoader>
  );
}
