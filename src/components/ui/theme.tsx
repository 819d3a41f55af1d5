import { createContext, type ReactElement, type ReactNode } from 'react';
import { useCSSVariable } from 'uniwind';

import { useRequiredContext } from '@/lib/required-context';

/** The colours of global.css that a prop needs as a value. Class names cover every other use. */
const COLOR_TOKENS = [
  'background',
  'gradient-top',
  'surface',
  'surface-muted',
  'text',
  'text-muted',
  'divider',
  'primary',
  'on-primary',
  'accent',
  'accent-container',
  'warning',
  'warning-bar',
  'danger',
  'info',
  'violet',
] as const;

export type ColorToken = (typeof COLOR_TOKENS)[number];

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'info' | 'violet';

export const TONE_STYLES = {
  neutral: { color: 'text-muted', containerClassName: 'bg-surface-muted' },
  accent: { color: 'accent', containerClassName: 'bg-accent-container' },
  warning: { color: 'warning', containerClassName: 'bg-warning-container' },
  danger: { color: 'danger', containerClassName: 'bg-danger-container' },
  info: { color: 'info', containerClassName: 'bg-info-container' },
  violet: { color: 'violet', containerClassName: 'bg-violet-container' },
} as const satisfies Record<Tone, { color: ColorToken; containerClassName: string }>;

const VARIABLE_NAMES = COLOR_TOKENS.map((token) => `--color-${token}`);

const ColorValuesContext = createContext<(string | number | undefined)[] | null>(null);

/** Resolves the CSS variables once per theme instead of once per icon. */
export function ThemeColorProvider({ children }: { children: ReactNode }): ReactElement {
  const colorValues = useCSSVariable(VARIABLE_NAMES);

  return <ColorValuesContext value={colorValues}>{children}</ColorValuesContext>;
}

export function useThemeColor(token: ColorToken): string {
  const colorValues = useRequiredContext(ColorValuesContext, 'ThemeColorProvider');

  return String(colorValues[COLOR_TOKENS.indexOf(token)]);
}
