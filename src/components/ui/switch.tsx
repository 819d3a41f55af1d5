import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useThemeColor } from './theme';
import { Touchable } from './touchable';
import { useTransitionStyle } from './transition';

const THUMB_STYLE = {
  width: 26,
  height: 26,
  borderRadius: 13,
  boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
};

type SwitchProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const transitionStyle = useTransitionStyle('transform');
  const onColor = useThemeColor('on-primary');
  const stateStyle = {
    backgroundColor: isOn ? onColor : '#ffffff',
    transform: [{ translateX: isOn ? 20 : 0 }],
  };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="min-h-11 justify-center"
      onPress={() => onChange(!isOn)}
    >
      <View className={`w-[50px] rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-divider'}`}>
        <Animated.View style={[THUMB_STYLE, stateStyle, transitionStyle]} />
      </View>
    </Touchable>
  );
}
