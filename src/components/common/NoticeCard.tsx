import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useColors, type Tone } from '../../theme';
import { AppIcon, AppText, Column, Row, type IconDefinition } from '../ui';

interface NoticeCardProps {
  icon: IconDefinition;
  tone: Tone;
  title: string;
  message?: string;
  /** Text buttons. */
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  tone,
  title,
  message,
  children,
}: NoticeCardProps) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      gap="m"
      align="flex-start"
      style={[
        styles.card,
        { backgroundColor: colors[background], borderColor: colors.border },
      ]}
    >
      <AppIcon icon={icon} size={20} color={foreground} />
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        {message ? (
          <AppText variant="detail" color="textSecondary">
            {message}
          </AppText>
        ) : null}
        {children && (
          <Row canWrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
    borderWidth: 1,
    borderRadius: RADII.panel,
  },
  actions: { columnGap: SPACING.xl, marginBottom: -SPACING.m },
});
