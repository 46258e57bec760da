import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useColors } from '../../theme';
import { AppText, Column, useAnnouncement } from '../ui';

export function ProgressMessage({ message }: { message: string }) {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <Column gap="m" align="center" style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText variant="label" color="textSecondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xl * 2 },
});
