import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../theme';

const THICKNESS = 2;
// The Svg clips the line. A length of "100%" would not follow a resize.
const UNCLIPPED_LENGTH = 2000;

interface ConnectorLineProps {
  isVertical?: boolean;
  isDashed: boolean;
  /** Determines the length. */
  style: ViewStyle;
}

export function ConnectorLine({
  isVertical,
  isDashed,
  style,
}: ConnectorLineProps) {
  const colors = useColors();
  const center = THICKNESS / 2;
  return (
    <View
      style={[style, isVertical ? { width: THICKNESS } : { height: THICKNESS }]}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={center}
          y1={center}
          x2={isVertical ? center : UNCLIPPED_LENGTH}
          y2={isVertical ? UNCLIPPED_LENGTH : center}
          stroke={colors.borderStrong}
          strokeWidth={THICKNESS}
          strokeDasharray={isDashed ? '5 4' : undefined}
        />
      </Svg>
    </View>
  );
}
