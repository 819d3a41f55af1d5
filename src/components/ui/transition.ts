import type { ViewStyle } from 'react-native';
import { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';

const TRANSITION_DURATION_MS = 200;

/** A style for Animated.View that eases changes to one property, unless motion is reduced. */
export function useTransitionStyle(property: keyof ViewStyle): CSSTransitionProperties<ViewStyle> {
  const isMotionReduced = useReducedMotion();

  return {
    transitionProperty: property,
    transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
  };
}
