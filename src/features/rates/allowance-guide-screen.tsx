import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

const RULES = [
  {
    icon: ReceiptText,
    title: 'A cap, not a payment',
    text: 'You get back what you spend on meals and have receipts for, up to the daily rate. Alcohol and a colleague’s share don’t count.',
    source: 'Paras 05.0110, 05.0119 and 05.0172d',
  },
  {
    icon: Utensils,
    title: 'No allowance when you are fed',
    text: 'Days in the field or with meals provided carry none. Your entitlement is the daily rate times the other days.',
    source: 'Para 05.0116',
  },
  {
    icon: CalendarRange,
    title: 'Longer trips even out',
    text: 'From two nights away, a cheap day can cover a dear one. On a shorter trip, each day stands alone.',
    source: 'Para 05.0110',
  },
  {
    icon: Layers,
    title: 'Each day is claimed once',
    text: 'If two events cover the same day, claim it on the one with the higher rate.',
    source: 'Paras 04.0301c and 05.0113',
  },
  {
    icon: Globe,
    title: 'Overseas figures are estimates',
    text: 'JSP 752 prints only the UK rate. Daysack estimates the others from HMRC’s travel rates, so ask Unit HR for yours.',
    source: 'Para 05.0174d',
  },
  {
    icon: Clock,
    title: 'Claim within 90 days',
    text: 'Claim on JPA within 90 days of spending, then keep the receipts for 24 months. Daysack submits nothing for you.',
    source: 'Paras 04.0302 and 04.0303',
  },
  {
    icon: Gauge,
    title: 'The claim limit is yours to set',
    text: 'It counts every claim on an event, not just meals. It turns amber from 80% and red once you pass it, and never stops you saving.',
    source: 'Not a JSP 752 rule',
  },
];

export function AllowanceGuideScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="How the allowance works" />
      <ScreenScrollView>
        <RowGroup>
          {RULES.map(({ icon, title, text, source }) => (
            <View key={title} className="flex-row gap-3 p-4">
              <IconTile icon={icon} tone="accent" />
              <View className="flex-1 gap-1">
                <Text role="heading" weight="semibold">
                  {title}
                </Text>
                <Text size="secondary">{text}</Text>
                <Text size="caption" color="text-muted">
                  {source}
                </Text>
              </View>
            </View>
          ))}
        </RowGroup>
        <Text size="secondary" color="text-muted" className="px-4 pt-4 text-center">
          For guidance only, from JSP 752 version 66.1 (May 2026). Your unit has the final say.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
