import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';

import { ErrorViewsContext } from './field-error';

/** The footer's height, plus room for an error or suggestions under the focused field. */
const KEYBOARD_CLEARANCE = 160;

/** Keeps the field visible above its error. */
const ERROR_SCROLL_MARGIN = 120;

type FormScrollViewProps = { invalidSubmissionCount: number; children: ReactNode };

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Keeps the focused field above the keyboard, and scrolls to the first error after a submission. */
export function FormScrollView({
  invalidSubmissionCount,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    async function scrollToFirstError(content: View): Promise<void> {
      // While the keyboard closes, KeyboardAwareScrollView sets the offset on every frame.
      await KeyboardController.dismiss();

      const offsets = await Promise.all([...errorViews].map((view) => measureTop(view, content)));
      scrollViewRef.current?.scrollTo({
        y: Math.max(Math.min(...offsets) - ERROR_SCROLL_MARGIN, 0),
      });
    }

    if (contentRef.current && errorViews.size > 0) {
      void scrollToFirstError(contentRef.current);
    }
  }, [errorViews, invalidSubmissionCount]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={{ flex: 1 }}
    >
      <View ref={contentRef} collapsable={false} className="px-4 pb-4">
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
