import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants/lite';

const getTextClassName = tv({
  variants: {
    size: {
      hero: 'text-hero tracking-[-1.2px]',
      title: 'text-title tracking-[-0.6px]',
      pence: 'text-pence tracking-[-0.4px]',
      figure: 'text-figure tracking-[-0.4px]',
      heading: 'text-heading',
      body: 'text-body',
      secondary: 'text-secondary',
      caption: 'text-caption',
    },
    weight: {
      regular: 'font-regular',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
    },
    color: {
      text: 'text-text',
      'text-muted': 'text-text-muted',
      'on-primary': 'text-on-primary',
      accent: 'text-accent',
      warning: 'text-warning',
      danger: 'text-danger',
      info: 'text-info',
      violet: 'text-violet',
    },
  },
  defaultVariants: { size: 'body', weight: 'regular', color: 'text' },
});

type TextVariants = VariantProps<typeof getTextClassName>;

export type TextColor = NonNullable<TextVariants['color']>;

type TextProps = NativeTextProps & TextVariants & { isTabular?: boolean };

export const MAX_FONT_SCALE = 2;

/** Text that is already large grows less with the system setting, so that it still fits. */
export const MAX_DISPLAY_FONT_SCALE = 1.25;

const DISPLAY_SIZES: TextVariants['size'][] = ['hero', 'title', 'pence', 'figure'];

/** `className` is for layout. A nested Text inherits nothing, so repeat its size and colour. */
export function Text({
  size,
  weight,
  color,
  isTabular,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_SIZES.includes(size) ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      className={getTextClassName({ size, weight, color, className })}
      style={[isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
