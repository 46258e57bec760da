import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { faCircleExclamation } from './icons';
import { Row } from './Stack';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  message: string | undefined;
  /** Red for an error, amber for a warning. */
  color?: 'red' | 'amber';
}

export function FieldMessage({ message, color = 'red' }: FieldMessageProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap="s" style={styles.container}>
      <AppIcon icon={faCircleExclamation} size={14} color={color} />
      <AppText role="alert" variant="detail" color={color} style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.s },
  text: { flexShrink: 1 },
});
