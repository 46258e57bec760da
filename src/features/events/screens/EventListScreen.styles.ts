import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  header: { marginBottom: SPACING.m },
  primaryAction: { flexGrow: 3 },
  secondaryAction: { flexGrow: 1 },
});
