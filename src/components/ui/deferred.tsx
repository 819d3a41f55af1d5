import { type ReactNode, useEffect, useState } from 'react';

/**
 * Becomes true one frame after `hasContent` first is. useDeferredValue is not used, because React
 * can abandon a deferred render, and FlashList changes its layout state while it renders.
 */
export function useHasPainted(hasContent: boolean): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    if (!hasContent) {
      return;
    }

    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, [hasContent]);

  return hasPainted;
}

/** Mounts its children after the first frame, so that a screen's opening animation starts sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted(true) ? children : null;
}
