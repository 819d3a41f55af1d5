import { useStore } from '@tanstack/react-form';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormScreen } from '@/components/form/form-screen';
import { TextRow } from '@/components/form/text-row';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { RecordLoader } from '@/components/ui/record-loader';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';

import { ApiKeyField } from './api-key-field';
import { ConsentCard } from './consent-card';
import { TrialNotice } from './trial-notice';
import { useProviderForm } from './use-provider-form';
import { isSameOrigin } from '../endpoint';
import { useReaderSetup } from '../hooks';
import type { ReaderSetup } from '../reader-setup';

const TITLE = 'AI receipt reading';

function AiReadingForm({ setup }: { setup: ReaderSetup }): ReactElement {
  const { controller, trial, startTrial } = useProviderForm(setup);
  const { form } = controller;
  const isUnchanged = useStore(form.store, (state) => state.isDefaultValue);
  const endpoint = useStore(form.store, (state) => state.values.endpoint);

  return (
    <FormScreen controller={controller} title={TITLE} saveLabel="Save">
      <ConsentCard setup={setup} />

      <SectionHeader title="Your provider" />
      <RowGroup>
        <form.Field name="endpoint">
          {(field) => (
            <TextRow
              field={field}
              label="Endpoint"
              placeholder="https://…/v1"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.Field>
        <form.Field name="model">
          {(field) => (
            <TextRow
              field={field}
              label="Model"
              placeholder="One that reads images"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.Field>
      </RowGroup>
      <Text size="secondary" color="text-muted" className="px-1 pt-2">
        Use any provider with a “chat completions” API. It may charge you for each reading.
      </Text>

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
        {isUnchanged && <TrialNotice result={trial.data} error={trial.error} />}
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
