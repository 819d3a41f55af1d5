import { useSegments } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceText } from './announcement';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const BRIEF_DURATION_MS = 2500;
const EXTENDED_DURATION_MS = 6000;

/** Clears the tab bar and the floating action button above it. */
const FAB_OFFSET = 140;
const FAB_ROUTES = ['(tabs)', '(tabs)/claims'];

/** Clears the tab bar or a footer's button. */
const DEFAULT_OFFSET = 80;

const TOAST_STYLES = {
  success: { icon: CircleCheck, className: 'bg-text' },
  warning: { icon: TriangleAlert, className: 'bg-warning' },
  danger: { icon: CircleAlert, className: 'bg-danger' },
};

const styles = StyleSheet.create({
  // Only the action button takes touches, so a toast never blocks the screen behind it.
  container: { pointerEvents: 'box-none' },
  content: { pointerEvents: 'none' },
  shadow: { boxShadow: '0 8px 28px rgba(0, 0, 0, 0.22)' },
});

export type ToastOptions = {
  message: string;
  description?: string;
  tone?: keyof typeof TOAST_STYLES;
  action?: { label: string; onPress: () => void };
};

function ToastCard({ message, description, tone = 'success', action }: ToastOptions): ReactElement {
  const { icon, className } = TOAST_STYLES[tone];

  function runAction(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <View
      role="status"
      className={`flex-row items-center rounded-notice ${className}`}
      style={[styles.container, styles.shadow]}
    >
      <View className="flex-1 flex-row items-center gap-3 px-4 py-3.5" style={styles.content}>
        <Icon icon={icon} color="on-primary" />
        <View className="flex-1">
          <Text weight="medium" color="on-primary">
            {message}
          </Text>
          {description !== undefined && (
            <Text size="secondary" color="on-primary">
              {description}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable className="min-h-11 justify-center px-4" onPress={runAction}>
          <Text weight="bold" color="on-primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function ToastContainer(props: MessageComponentProps): ReactElement {
  const route = useSegments().join('/');
  const offset = FAB_ROUTES.includes(route) ? FAB_OFFSET : DEFAULT_OFFSET;
  const marginBottom = useSafeAreaInsets().bottom + offset;

  return (
    <View className="mx-4" style={[styles.container, { marginBottom }]}>
      {props.renderCustomContent?.({ message: props.message.message })}
    </View>
  );
}

export function showToast(options: ToastOptions): void {
  const { message, description, action } = options;
  const isBrief = description === undefined && action === undefined;

  // The keyboard would cover the action.
  if (action) {
    Keyboard.dismiss();
  }

  announceText(description === undefined ? message : `${message}. ${description}`);
  showMessage({
    message,
    duration: isBrief ? BRIEF_DURATION_MS : EXTENDED_DURATION_MS,
    renderCustomContent: () => <ToastCard {...options} />,
  });
}

export function ToastHost(): ReactElement {
  // With animation on, the end of one toast's exit removes a toast that was shown during it.
  return <FlashMessage position="bottom" animated={false} MessageComponent={ToastContainer} />;
}
