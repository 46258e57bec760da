import { StyleSheet } from 'react-native';
import { SIZES, type ColorName } from '../../theme';
import { AppIcon, type IconDefinition } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';

interface IconButtonProps extends AppPressableProps {
  icon: IconDefinition;
  /** The accessible name. */
  label: string;
  iconSize?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  iconSize = 20,
  color = 'textSecondary',
  style,
  ...pressableProps
}: IconButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, style]}
    >
      <AppIcon
        icon={icon}
        size={iconSize}
        color={pressableProps.disabled ? 'borderStrong' : color}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
