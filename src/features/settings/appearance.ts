import type { FlagStore } from '@/lib/services/types';

export function applyStoredAppearance(_flagStore: FlagStore): void {}
