import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatCount } from '@/lib/count-format';

export function MissingImagesNotice({ count }: { count: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon={ImageOff}
      title={`${formatCount(count, 'receipt image was', 'receipt images were')} already missing`}
      message="The backup holds everything else, including every claim."
    />
  );
}
