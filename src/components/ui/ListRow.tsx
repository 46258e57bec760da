import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING, useIsLargeText, type ColorName } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { faChevronRight } from './icons';

interface ListRowProps extends Pick<
  AppPressableProps,
  'onPress' | 'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  titleVariant?: 'label' | 'title';
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  titleVariant = 'label',
  leading,
  trailing,
  children,
  ...pressableProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={[styles.texts, isLargeText && styles.largeTexts]}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
  return pressableProps.onPress ? (
    <AppPressable {...pressableProps}>{content}</AppPressable>
  ) : (
    content
  );
}

export function DisclosureIcon() {
  return useIsLargeText() ? null : (
    <AppIcon icon={faChevronRight} size={13} color="textSecondary" />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.m,
    minHeight: SIZES.row,
    paddingVertical: 6,
  },
  // The trailing element moves to a second line if the texts would get less than flexBasis.
  texts: { flexGrow: 1, flexBasis: 64, paddingVertical: SPACING.xs },
  largeTexts: { flexBasis: 190 },
});
