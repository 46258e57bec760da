import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useColors, type Tone } from '../../theme';
import { AppIcon, type IconDefinition } from './AppIcon';
import { AppText } from './AppText';
import { faLock } from './icons';
import { Row } from './Stack';

interface ToneBadgeProps {
  text: string;
  tone?: Tone;
  icon?: IconDefinition;
  isLarge?: boolean;
}

export function ToneBadge({
  text,
  tone = 'neutral',
  icon,
  isLarge,
}: ToneBadgeProps) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <AppIcon icon={icon} size={10} color={foreground} />}
      <AppText
        variant={isLarge ? 'caption' : 'badge'}
        weight="bold"
        color={foreground}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
}

export function ProBadge() {
  return <ToneBadge text="Pro" tone="pro" icon={faLock} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  text: { flexShrink: 1 },
});
