import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { RecordLoader } from '@/components/ui/record-loader';
import type { CalendarDate } from '@/lib/calendar-date';

import { useJourneyFormData } from './hooks';
import type { JourneyFormMode } from './initial-values';
import { JourneyForm } from './journey-form';

const TITLES: Record<JourneyFormMode, string> = {
  create: 'New journey',
  createReturn: 'Return journey',
  edit: 'Edit journey',
};

type JourneyFormLoaderProps = {
  mode: JourneyFormMode;
  journeyId: string | undefined;
  initialDate?: CalendarDate;
};

function JourneyFormLoader({ mode, journeyId, initialDate }: JourneyFormLoaderProps): ReactElement {
  return (
    <RecordLoader query={useJourneyFormData(journeyId)} title={TITLES[mode]} recordName="journey">
      {(data) => (
        <JourneyForm mode={mode} title={TITLES[mode]} data={data} initialDate={initialDate} />
      )}
    </RecordLoader>
  );
}

type NewJourneyParameters = { repeatOf?: string; returnOf?: string; date?: string };

/** `repeatOf` and `returnOf` are the id of a journey from which the form starts. */
export function NewJourneyScreen(): ReactElement {
  const { repeatOf, returnOf, date } = useLocalSearchParams<NewJourneyParameters>();

  return (
    <JourneyFormLoader
      mode={returnOf === undefined ? 'create' : 'createReturn'}
      journeyId={returnOf ?? repeatOf}
      initialDate={z.iso.date().safeParse(date).data}
    />
  );
}

export function EditJourneyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <JourneyFormLoader mode="edit" journeyId={id} />;
}
