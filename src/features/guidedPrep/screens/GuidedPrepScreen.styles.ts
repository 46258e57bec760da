import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  appBarButton: {
    width: 60,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  progress: { paddingHorizontal: 20 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
  },
  footer: {
    paddingTop: SPACING.l,
    borderTopWidth: 0,
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
  },
});
