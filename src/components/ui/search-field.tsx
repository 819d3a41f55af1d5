import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { TextInput } from './text-input';
import { Touchable } from './touchable';

const MAX_SEARCH_LENGTH = 120;

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-full bg-surface pl-4">
      <Icon icon={Search} size={18} color="text-muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 flex-1 font-regular text-input"
      />
      {value !== '' && (
        <Touchable
          aria-label="Clear search"
          className="size-11 items-center justify-center"
          onPress={() => onChangeText('')}
        >
          <Icon icon={X} size={18} color="text-muted" />
        </Touchable>
      )}
    </View>
  );
}
