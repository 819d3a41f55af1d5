import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/ui/record-loader';

import { useJourneyFormData } from './hooks';
import type { JourneyFormMode } from './initial-values';
import { JourneyForm } from './journey-form';

const TITLES: Record<JourneyFormMode, string> = {
  create: 'New journey',
  createReturn: 'Return journey',
  edit: 'Edit journey',
};

type JourneyFormLoaderProps = { mode: JourneyFormMode; journeyId: string | undefined };

function JourneyFormLoader({ mode, journeyId }: JourneyFormLoaderProps): ReactElement {
  return (
    <RecordLoader query={useJourneyFormData(journeyId)} title={TITLES[mode]} recordName="journey">
      {(data) => <JourneyForm mode={mode} title={TITLES[mode]} data={data} />}
    </RecordLoader>
  );
}

/** `repeatOf` and `returnOf` are the id of a journey from which the form starts. */
export function NewJourneyScreen(): ReactElement {
  const { repeatOf, returnOf } = useLocalSearchParams<{ repeatOf?: string; returnOf?: string }>();

  return (
    <JourneyFormLoader
      mode={returnOf === undefined ? 'create' : 'createReturn'}
      journeyId={returnOf ?? repeatOf}
    />
  );
}

export function EditJourneyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <JourneyFormLoader mode="edit" journeyId={id} />;
}
