import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Touchable } from './touchable';

/** The bottom padding that keeps a list's last row clear of the floating action button. */
export const FAB_CLEARANCE = 88;

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="absolute right-4 bottom-4 size-14 items-center justify-center rounded-full bg-primary"
      style={{ boxShadow: '0 8px 20px rgba(0, 0, 0, 0.24)' }}
      onPress={onPress}
    >
      <Icon icon={Plus} size={26} color="on-primary" />
    </Touchable>
  );
}
