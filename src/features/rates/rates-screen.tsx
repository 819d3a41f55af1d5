import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/lib/today';

import { CountryList } from './country-list';
import { useCountryListData } from './hooks';

const BUILT_IN_GUIDANCE =
  'For guidance only. The UK rate is from JSP 752. Overseas figures are estimates until you add your unit’s rate.';

const IMPORTED_GUIDANCE =
  'For guidance only. These rates are from the file that you imported. Check them with your unit.';

function GuidanceNotice(): ReactElement {
  const isBuiltIn = useCountryListData().data?.isBuiltIn;

  return <Notice tone="info" message={isBuiltIn ? BUILT_IN_GUIDANCE : IMPORTED_GUIDANCE} />;
}

export function RatesScreen(): ReactElement {
  const today = useToday();

  return (
    <Screen>
      <StackHeader
        title="Daily rates"
        action={
          <IconButton
            icon={BookOpen}
            label="How the allowance works"
            onPress={() => router.navigate('/rates/guide')}
          />
        }
      />
      <CountryList
        date={today}
        header={<GuidanceNotice />}
        onSelect={(countryCode) => router.navigate(`/rates/${countryCode}`)}
      />
    </Screen>
  );
}
