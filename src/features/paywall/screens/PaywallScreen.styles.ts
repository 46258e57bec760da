import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  hero: { marginTop: -SPACING.m },
  borderlessFooter: { borderTopWidth: 0 },
});
