import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ROW_CLASS_NAME = 'min-h-[62px] flex-row items-center gap-3 px-4 py-2.5';

export type ListRowProps = Omit<PressableProps, 'children' | 'className' | 'style'> & {
  title: string | ReactElement;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  /** Truncates the subtitle after this many lines. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  hasChevron = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text weight="medium" numberOfLines={3}>
            {title}
          </Text>
        ) : (
          title
        )}
        {Boolean(subtitle) && (
          <Text size="secondary" color="text-muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="text-muted" />}
    </>
  );

  if (!pressableProps.onPress) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }

  return (
    <Touchable className={ROW_CLASS_NAME} {...pressableProps}>
      {content}
    </Touchable>
  );
}
