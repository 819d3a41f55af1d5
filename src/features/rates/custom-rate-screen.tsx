import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { AmountRow } from '@/components/form/amount-row';
import { FormScreen } from '@/components/form/form-screen';
import { useFormController } from '@/components/form/use-form-controller';
import { RowGroup } from '@/components/ui/card';
import { CountryFlag } from '@/components/ui/country-flag';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RecordLoader } from '@/components/ui/record-loader';
import { amountSchema } from '@/lib/amount-schema';
import { formatPence } from '@/lib/money';
import { navigateBack } from '@/lib/navigation';

import { type CountryRates, useCountryRates, useSaveCustomRate } from './hooks';
import { findCustomRate } from './rate-lookup';

const TITLE = 'Your rate';

const customRateSchema = z.object({ dailyRate: amountSchema });

function CustomRateForm({ catalog, country }: CountryRates): ReactElement {
  const customRate = findCustomRate(catalog, country.code);
  const { mutateAsync: saveRate } = useSaveCustomRate(country.code);
  const controller = useFormController({
    defaultValues: { dailyRate: customRate ? formatPence(customRate.dailyRatePence) : '' },
    schema: customRateSchema,
    save: ({ dailyRate }) => saveRate(dailyRate),
    onSaved: navigateBack,
  });

  return (
    <FormScreen controller={controller} title={TITLE} saveLabel="Save rate">
      <View className="gap-3">
        <RowGroup>
          <ListRow title={country.name} leading={<CountryFlag countryCode={country.code} />} />
          <controller.form.Field name="dailyRate">
            {(field) => (
              <AmountRow field={field} label="Daily rate" placeholder="£0.00" autoFocus />
            )}
          </controller.form.Field>
        </RowGroup>
        <Notice
          tone="info"
          message="Enter the daily limit that Unit HR gave you, in pounds. Events that you already have keep their rates."
        />
      </View>
    </FormScreen>
  );
}

export function CustomRateScreen(): ReactElement {
  const { countryCode } = useLocalSearchParams<{ countryCode: string }>();
  const query = useCountryRates(countryCode);

  return (
    <RecordLoader query={query} title={TITLE} recordName="country">
      {(countryRates) => <CustomRateForm {...countryRates} />}
    </RecordLoader>
  );
}
