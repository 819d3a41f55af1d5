import type { Services } from '@/lib/services/types';

export async function recoverInterruptedWork(_services: Services): Promise<void> {}
