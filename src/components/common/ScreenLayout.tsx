import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  SIZES,
  SPACING,
  useColors,
  type ColorName,
} from '../../theme';
import { Column, Row } from '../ui';
import { KeyboardSafeView, useBottomPadding } from './KeyboardSafeView';

/** App-wide notices, which every screen shows below its app bar. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface ScreenLayoutProps {
  appBar?: ReactNode;
  footer?: ReactNode;
  footerStyle?: ViewStyle;
  /** If set, the app bar has no panel of its own and shares this background. */
  background?: ColorName;
  children: ReactNode;
}

/** The frame of every screen: safe areas, app bar, keyboard avoidance and footer. */
export function ScreenLayout({
  appBar,
  footer,
  footerStyle,
  background,
  children,
}: ScreenLayoutProps) {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const notices = useContext(ScreenNoticeContext);
  return (
    <KeyboardSafeView
      style={[
        styles.screen,
        {
          backgroundColor: colors[background ?? 'screen'],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View
        style={[{ paddingTop: insets.top }, !background && styles.appBarPanel]}
      >
        <Row style={styles.appBar}>{appBar}</Row>
      </View>
      {notices}
      <Column isFlexible style={!footer && { marginBottom: insets.bottom }}>
        {children}
      </Column>
      {footer && (
        <View
          style={[styles.footer, footerStyle, { paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      )}
    </KeyboardSafeView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1 },
  appBarPanel: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  appBar: { height: SIZES.appBar, paddingHorizontal: SPACING.s },
  footer: {
    paddingTop: SPACING.m,
    paddingHorizontal: SPACING.l,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
