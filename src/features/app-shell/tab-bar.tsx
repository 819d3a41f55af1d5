import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { IdlePreloader } from './idle-preloader';

export const TABS = [
  { routeName: 'index', label: 'Events', icon: CalendarRange },
  { routeName: 'claims', label: 'Claims', icon: ReceiptText },
  { routeName: 'mileage', label: 'Mileage', icon: Route },
  { routeName: 'settings', label: 'Settings', icon: Settings2 },
];

type TabButtonProps = (typeof TABS)[number] & {
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
};

const TabButton = memo(function TabButton({
  routeName,
  label,
  icon,
  isActive,
  navigation,
}: TabButtonProps): ReactElement {
  const color = isActive ? 'accent' : 'text-muted';

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      className="min-h-14 flex-1 items-center justify-center gap-0.5"
      onPress={() => navigation.navigate(routeName)}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text
        size="caption"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          {...tab}
          isActive={tab.routeName === activeRouteName}
          navigation={navigation}
        />
      ))}
      <IdlePreloader navigation={navigation} />
    </View>
  );
}
