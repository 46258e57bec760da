import { useLayoutEffect, useRef } from 'react';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { createStylesHook, RADII, SIZES, TEXT_STYLES } from '../../theme';
import { AppText } from '../ui';

const VISIBLE_ROW_COUNT = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueWheelProps {
  label: string;
  rowTexts: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function ValueWheel({
  label,
  rowTexts,
  selectedIndex,
  onSelect,
}: ValueWheelProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.max(
    SIZES.touchTarget,
    Math.ceil(TEXT_STYLES.subheading.lineHeight * fontScale),
  );
  const paddingVertical = (rowHeight * (VISIBLE_ROW_COUNT - 1)) / 2;
  const scrollViewRef = useRef<ScrollView>(null);
  const centeredIndexRef = useRef(selectedIndex);

  // A passive effect could run after the next scroll event and abort a fling.
  useLayoutEffect(() => {
    // The two differ after a tap or typing, but not while the user scrolls.
    if (centeredIndexRef.current !== selectedIndex) {
      centeredIndexRef.current = selectedIndex;
      scrollViewRef.current?.scrollTo({
        y: selectedIndex * rowHeight,
        animated: false,
      });
    }
  }, [selectedIndex, rowHeight]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(event.nativeEvent.contentOffset.y / rowHeight);
    if (
      index !== centeredIndexRef.current &&
      index >= 0 &&
      index < rowTexts.length
    ) {
      centeredIndexRef.current = index;
      onSelect(index);
    }
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    const step = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect((selectedIndex + step + rowTexts.length) % rowTexts.length);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={rowTexts[selectedIndex]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.wheel, { height: rowHeight * VISIBLE_ROW_COUNT }]}
    >
      <View
        style={[styles.highlight, { top: paddingVertical, height: rowHeight }]}
      />
      <ScrollView
        ref={scrollViewRef}
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={rowHeight}
        decelerationRate="fast"
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({
            y: selectedIndex * rowHeight,
            animated: false,
          })
        }
        contentContainerStyle={{ paddingVertical }}
      >
        {rowTexts.map((text, index) => (
          <Pressable
            key={text}
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={[styles.row, { height: rowHeight }]}
          >
            <AppText
              variant="subheading"
              weight={index === selectedIndex ? 'bold' : 'regular'}
              color={index === selectedIndex ? 'accent' : 'textSecondary'}
              isTabular
            >
              {text}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  wheel: { flex: 1 },
  highlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentBackground,
  },
  row: { alignItems: 'center', justifyContent: 'center' },
}));
