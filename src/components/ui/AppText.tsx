import { Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  useColors,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for values that tick. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
