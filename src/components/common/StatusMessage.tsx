import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { AppText, Column, IconTile, type IconDefinition } from '../ui';

interface StatusMessageProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  message: string;
  /** Action buttons, rendered below message. */
  children?: ReactNode;
}

/** The centred content of an empty or failed state. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StatusMessageProps) {
  return (
    <Column gap="m" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="xs" style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.s },
  texts: {
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.l,
    paddingBottom: SPACING.xs,
  },
});
