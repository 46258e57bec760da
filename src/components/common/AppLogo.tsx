import Svg, { Path, Rect } from 'react-native-svg';
import logo from '../../assets/logo.json';
import { useColors } from '../../theme';

export function AppLogo({ size }: { size: number }) {
  const { accentFill, onAccent } = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
      <Rect
        width={logo.size}
        height={logo.size}
        rx={logo.cornerRadius}
        fill={accentFill}
      />
      <Path d={logo.doorPath} fill={onAccent} />
      <Path
        d={logo.handsPath}
        fill="none"
        stroke={accentFill}
        strokeWidth={logo.handsStrokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={logo.handlePath} fill={accentFill} />
    </Svg>
  );
}
