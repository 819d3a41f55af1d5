import { Uniwind } from 'uniwind';

import type { FlagStore } from '@/lib/services/types';
import { useFlag } from '@/lib/services/use-flag';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

function parseAppearance(flagValue: string | null): Appearance {
  return APPEARANCES.find((appearance) => appearance === flagValue) ?? 'system';
}

export function applyStoredAppearance(flagStore: FlagStore): void {
  Uniwind.setTheme(parseAppearance(flagStore.getFlag('appearance')));
}

export function setAppearance(flagStore: FlagStore, appearance: Appearance): void {
  flagStore.setFlag('appearance', appearance);
  applyStoredAppearance(flagStore);
}

export function useAppearance(): Appearance {
  return parseAppearance(useFlag('appearance'));
}
