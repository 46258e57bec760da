import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../../theme';

export function Panel({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.sides, styles.top, styles.bottom, styles.padded, style]}
    />
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Puts a divider between each two children. */
export function DividedList({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function RowPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

/** One row of a virtualised list, drawn so that the rows together form a panel. */
export function PanelSegment({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.sides,
        index === 0 && styles.top,
        index === rowCount - 1 && styles.bottom,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  sides: {
    paddingHorizontal: SPACING.l,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.panel,
    borderBottomRightRadius: RADII.panel,
  },
  padded: { paddingVertical: SPACING.l },
  divider: { height: 1, backgroundColor: colors.border },
}));
