import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../../theme';

export type { IconDefinition };

interface AppIconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

export const AppIcon = memo(
  ({ icon, size = 18, color = 'text' }: AppIconProps) => {
    const colors = useColors();
    return (
      <View aria-hidden>
        <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
      </View>
    );
  },
);
