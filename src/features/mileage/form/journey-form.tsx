import { type ReactElement, useState } from 'react';

import { FormScreen } from '@/components/form/form-screen';
import { useFormController } from '@/components/form/use-form-controller';
import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { showToast } from '@/components/ui/toast';
import type { CalendarDate } from '@/lib/calendar-date';
import { navigateBack } from '@/lib/navigation';
import { useToday } from '@/lib/today';

import { ClaimSection } from './claim-section';
import { DetailsSection } from './details-section';
import { type JourneyFormData, useSaveJourney } from './hooks';
import { getInitialValues, type JourneyFormMode } from './initial-values';
import { CopyJourneyButtons, DeleteJourneyButton } from './journey-actions';
import { journeySchema, type JourneySubmission } from './journey-schema';
import { LocationRows } from './location-rows';
import { MmaSection } from './mma-section';
import { useMilesAutofill } from './use-miles-autofill';
import { selectTaxYear } from '../selected-tax-year';
import { getTaxYear } from '../tax-year';

type JourneyFormProps = {
  mode: JourneyFormMode;
  title: string;
  data: JourneyFormData;
  /** The date of a new journey. The default is today. */
  initialDate?: CalendarDate;
};

function closeAfterSave({ journey, returnDate }: JourneySubmission): void {
  selectTaxYear(getTaxYear(journey.date));
  showToast({ message: returnDate === null ? 'Journey saved' : 'Both journeys saved' });
  navigateBack();
}

export function JourneyForm({ mode, title, data, initialDate }: JourneyFormProps): ReactElement {
  const today = useToday();
  const isNewJourney = mode !== 'edit';
  const editedJourney = isNewJourney ? undefined : data.journey;

  // Computed once, so that a new vehicle or midnight does not reset the form.
  const [defaultValues] = useState(() => getInitialValues(mode, data, initialDate ?? today));
  const controller = useFormController({
    defaultValues,
    schema: journeySchema,
    save: useSaveJourney(editedJourney?.id).mutateAsync,
    onSaved: (_result, submission) => closeAfterSave(submission),
  });
  const { form, allowExit } = controller;

  const milesAutofill = useMilesAutofill(form, data.history.routes, isNewJourney);
  const locationProps = {
    form,
    isNewJourney,
    knownLocations: data.history.locations,
    onChange: milesAutofill.fillMiles,
  };

  return (
    <FormScreen
      controller={controller}
      title={title}
      saveLabel="Save journey"
      headerAction={
        editedJourney && <DeleteJourneyButton journey={editedJourney} allowExit={allowExit} />
      }
    >
      {editedJourney && <CopyJourneyButtons journeyId={editedJourney.id} />}
      <DetailsSection form={form} canAddReturn={mode === 'create'} />

      <SectionHeader title="Route" />
      <RowGroup>
        <LocationRows endpoint="start" {...locationProps} />
        <LocationRows endpoint="end" {...locationProps} />
      </RowGroup>

      <MmaSection form={form} autofill={milesAutofill} vehicles={data.vehicles} />
      <ClaimSection form={form} savedStatus={defaultValues.status} />
    </FormScreen>
  );
}
