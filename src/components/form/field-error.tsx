import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, type ReactElement, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../ui/announcement';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The views of the errors on screen, so that FormScreen can scroll to the topmost one. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

type FieldErrorProps = { message: string | undefined; className?: string };

export function FieldError({
  message,
  className = 'px-4 pb-3',
}: FieldErrorProps): ReactElement | null {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useAnnouncement(message);

  useEffect(() => {
    const view = viewRef.current;
    if (view === null) {
      return;
    }

    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, message]);

  if (message === undefined) {
    return null;
  }

  return (
    <View ref={viewRef} accessible role="alert" className={`flex-row gap-1.5 ${className}`}>
      <View className="pt-0.5">
        <Icon icon={CircleAlert} size={14} color="danger" />
      </View>
      <Text size="secondary" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
