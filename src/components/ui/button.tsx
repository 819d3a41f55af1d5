import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { tv } from 'tailwind-variants/lite';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text, type TextColor } from './text';
import { Touchable } from './touchable';

const getButtonClassName = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full py-2',
  variants: {
    variant: {
      primary: 'bg-primary',
      surface: 'bg-surface',
      muted: 'bg-surface-muted',
      danger: 'bg-danger-container',
      link: '',
    },
    size: { large: 'min-h-13 px-6', medium: 'min-h-11 px-4' },
  },
});

const LABEL_COLORS = {
  primary: 'on-primary',
  surface: 'text',
  muted: 'text',
  danger: 'danger',
  link: 'accent',
} satisfies Record<string, TextColor>;

type ButtonProps = Omit<PressableProps, 'children'> & {
  label: string;
  icon?: LucideIcon;
  /** `surface` sits on the page and `muted` sits on a card. */
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'medium';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  className,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      className={getButtonClassName({ variant, size, className })}
      onPress={isBusy ? undefined : onPress}
      {...props}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        weight={color === 'text' ? 'medium' : 'semibold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
