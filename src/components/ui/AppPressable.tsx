import { useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DURATIONS_MS } from '../../theme';
import { useStrayTapFilter } from './useStrayTapFilter';

const PRESSED_SCALE = 0.97;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface AppPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Set for a control that users tap on one screen after another, such as Back. */
  allowsQuickSuccession?: boolean;
}

function createPressAnimation() {
  const scale = new Animated.Value(1);
  const opacity = scale.interpolate({
    inputRange: [PRESSED_SCALE, 1],
    outputRange: [0.75, 1],
  });
  return {
    style: { opacity, transform: [{ scale }] },
    animateScale(toValue: number) {
      Animated.timing(scale, {
        toValue,
        duration: DURATIONS_MS.press,
        useNativeDriver: true,
      }).start();
    },
  };
}

/** The base of every control: a button that shows that it is pressed. */
export function AppPressable({
  allowsQuickSuccession,
  onPress,
  style,
  ...pressableProps
}: AppPressableProps) {
  const [animation] = useState(createPressAnimation);
  const handleFilteredPress = useStrayTapFilter(onPress);
  return (
    <AnimatedPressable
      role="button"
      onPress={allowsQuickSuccession ? onPress : handleFilteredPress}
      onPressIn={() => animation.animateScale(PRESSED_SCALE)}
      onPressOut={() => animation.animateScale(1)}
      {...pressableProps}
      style={[style, animation.style]}
    />
  );
}
