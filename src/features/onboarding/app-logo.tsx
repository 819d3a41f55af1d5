import Backpack from 'lucide-react-native/icons/backpack';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <View
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon icon={Backpack} size={size * 0.58} color="on-primary" />
    </View>
  );
}
