import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  content: { padding: SPACING.l },
  item: { marginBottom: SPACING.m },
});
