import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { OptionRow } from '@/components/ui/option-row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useServices } from '@/lib/services/context';

import {
  type Appearance,
  APPEARANCE_LABELS,
  APPEARANCES,
  setAppearance,
  useAppearance,
} from './appearance';

const OPTION_DETAILS: Record<Appearance, { icon: LucideIcon; description: string }> = {
  system: { icon: SunMoon, description: 'Follows your phone' },
  light: { icon: Sun, description: 'Easier to read in daylight' },
  dark: { icon: Moon, description: 'Gives off less light at night' },
};

export function AppearanceScreen(): ReactElement {
  const { flagStore } = useServices();
  const selectedAppearance = useAppearance();

  return (
    <Screen>
      <StackHeader title="Appearance" />
      <ScreenScrollView>
        <View role="radiogroup" aria-label="Appearance" className="rounded-card bg-surface p-1">
          {APPEARANCES.map((appearance) => (
            <OptionRow
              key={appearance}
              title={APPEARANCE_LABELS[appearance]}
              subtitle={OPTION_DETAILS[appearance].description}
              leading={
                <IconTile
                  icon={OPTION_DETAILS[appearance].icon}
                  tone={appearance === selectedAppearance ? 'accent' : 'neutral'}
                />
              }
              isSelected={appearance === selectedAppearance}
              onPress={() => setAppearance(flagStore, appearance)}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
