import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  // Balances the Close button, so that the title is centred.
  appBar: { paddingRight: SIZES.touchTarget },
  hero: { marginBottom: SPACING.s },
});
