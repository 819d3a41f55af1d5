import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ClaimStatus } from '@/lib/claim-status';

import { Icon } from './ui/icon';
import { ListRow, type ListRowProps } from './ui/list-row';
import { MAX_DISPLAY_FONT_SCALE, Text } from './ui/text';
import { useThemeColor } from './ui/theme';

const ACTIVATION_DISTANCE = 12;
const COMMIT_DISTANCE = 80;
const RETURN_TIMING = { duration: 200 };

const SWIPE_ACTIONS = {
  draft: { label: 'Mark submitted', icon: Send, className: 'bg-info' },
  submitted: { label: 'Mark paid', icon: Check, className: 'bg-accent' },
  paid: null,
};

function SwipeActionPanel({ status }: { status: ClaimStatus }): ReactElement | null {
  const action = SWIPE_ACTIONS[status];
  if (action === null) {
    return null;
  }

  return (
    <View aria-hidden className={`absolute inset-0 items-end justify-center ${action.className}`}>
      <View className="items-center gap-0.5 px-4">
        <Icon icon={action.icon} color="on-primary" />
        <Text
          size="caption"
          weight="semibold"
          color="on-primary"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {action.label}
        </Text>
      </View>
    </View>
  );
}

type StatusSwipeRowProps = ListRowProps & {
  recordId: string;
  status: ClaimStatus;
  onAdvance: () => void;
};

/**
 * A list row that advances its status when it is swiped left and released. It never stays open, so
 * it uses one pan gesture instead of ReanimatedSwipeable, and mounts its panel only during a drag.
 */
export function StatusSwipeRow({
  recordId,
  status,
  onAdvance,
  onPress,
  ...rowProps
}: StatusSwipeRowProps): ReactElement {
  const action = SWIPE_ACTIONS[status];
  const canAdvance = action !== null;
  const [statusAtDragStart, setStatusAtDragStart] = useState<ClaimStatus | null>(null);
  const backgroundColor = useThemeColor('surface');
  const isTracking = useSharedValue(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // A drag that began on one record must not advance the record that the row is recycled for.
  useEffect(() => {
    return () => {
      isTracking.set(false);
      offset.set(0);
      setStatusAtDragStart(null);
    };
  }, [recordId, isTracking, offset]);

  // The gesture also activates on a paid row, where a swipe would otherwise count as a press.
  const panGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      isTracking.set(canAdvance);
      scheduleOnRN(setStatusAtDragStart, status);
    })
    .onUpdate(({ translationX }) => {
      offset.set(isTracking.get() ? Math.min(translationX, 0) : 0);
    })
    .onEnd((_event, isReleased) => {
      if (isReleased && offset.get() <= -COMMIT_DISTANCE) {
        scheduleOnRN(onAdvance);
      }

      offset.set(
        withTiming(0, RETURN_TIMING, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(setStatusAtDragStart, null);
          }
        }),
      );
    });

  function pressUnlessDragged(event: GestureResponderEvent): void {
    if (statusAtDragStart === null) {
      onPress?.(event);
    }
  }

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {statusAtDragStart !== null && <SwipeActionPanel status={statusAtDragStart} />}
        <Animated.View style={[{ backgroundColor }, offsetStyle]}>
          <ListRow
            {...rowProps}
            accessibilityActions={action ? [{ name: 'advance', label: action.label }] : []}
            onAccessibilityAction={() => onAdvance()}
            onPress={pressUnlessDragged}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
