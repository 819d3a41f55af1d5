import type { ReactElement } from 'react';

import { Notice } from './notice';

type RetryNoticeProps = { title: string; onRetry: () => unknown };

/** Reports a failed query on a screen that otherwise works. */
export function RetryNotice({ title, onRetry }: RetryNoticeProps): ReactElement {
  return (
    <Notice tone="danger" title={title} message="Tap to try again." onPress={() => onRetry()} />
  );
}
