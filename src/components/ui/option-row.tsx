import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

type OptionRowProps = Omit<ListRowProps, 'trailing'> & { isSelected: boolean };

/** One choice in a sheet or a card. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <View className={isSelected ? 'rounded-notice bg-accent-container' : ''}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        trailing={isSelected && <Icon icon={Check} color="accent" />}
        {...rowProps}
      />
    </View>
  );
}
