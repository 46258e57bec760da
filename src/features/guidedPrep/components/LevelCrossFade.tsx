import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Animated, StyleSheet } from 'react-native';
import type { CountdownLevel } from '../../../core/guidedPrep/countdown';
import { DURATIONS_MS } from '../../../theme';
import { LEVEL_DISPLAY } from '../levelDisplay';

const HUES = ['green', 'amber', 'red'] as const;

interface LevelCrossFadeProps {
  level: CountdownLevel;
  renderLayer(hue: (typeof HUES)[number]): ReactNode;
}

function FadingLayer({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>) {
  const toValue = isVisible ? 1 : 0;
  const [opacity] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue,
      duration: DURATIONS_MS.colorFade,
      useNativeDriver: true,
    }).start();
  }, [opacity, toValue]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
}

/** Stacks one layer per hue and fades to that of level, on the native driver. */
export function LevelCrossFade({ level, renderLayer }: LevelCrossFadeProps) {
  return HUES.map(hue => (
    <FadingLayer key={hue} isVisible={hue === LEVEL_DISPLAY[level].hue}>
      {renderLayer(hue)}
    </FadingLayer>
  ));
}
