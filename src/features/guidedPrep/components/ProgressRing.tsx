import Svg, { Circle } from 'react-native-svg';

export const RING_WIDTH_RATIO = 0.064;

interface ProgressRingProps {
  size: number;
  color: string;
  /** The drawn part of the ring, in 0..1, clockwise from the top. */
  ratio: number;
}

export function ProgressRing({ size, color, ratio }: ProgressRingProps) {
  const center = size / 2;
  const strokeWidth = size * RING_WIDTH_RATIO;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth,
  };
  return (
    <Svg width={size} height={size}>
      <Circle {...circleProps} strokeOpacity={0.18} />
      <Circle
        {...circleProps}
        strokeLinecap="round"
        strokeDasharray={`${circumference * ratio} ${circumference}`}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
