import { SIZES, TONE_COLORS, useColors, type Tone } from '../../theme';
import { AppIcon, type IconDefinition } from './AppIcon';
import { Column } from './Stack';

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = SIZES.tile,
}: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: colors[background],
      }}
    >
      <AppIcon icon={icon} size={size * 0.45} color={foreground} />
    </Column>
  );
}
