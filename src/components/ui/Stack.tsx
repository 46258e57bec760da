import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space along the parent's main axis. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        {
          gap: gap && SPACING[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }) {
  return (
    <Column
      align="center"
      {...stackProps}
      style={[styles.row, canWrap && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
});
