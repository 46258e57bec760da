import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { APP_BAR_MAX_FONT_SCALE, SIZES } from '../../theme';
import { AppText, IconButton, Row } from '../ui';
import { faChevronLeft } from '../ui/icons';

interface AppBarProps {
  title: string;
  onBack(): void;
  /** At most two icon buttons. */
  actions?: ReactNode;
}

export function AppBarTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="button"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={APP_BAR_MAX_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

export function AppBar({ title, onBack, actions }: AppBarProps) {
  const sideStyle = { width: SIZES.touchTarget * (actions ? 2 : 1) };
  return (
    <>
      <Row style={sideStyle}>
        <IconButton
          icon={faChevronLeft}
          label="Back"
          allowsQuickSuccession
          color="text"
          iconSize={18}
          onPress={onBack}
        />
      </Row>
      <AppBarTitle title={title} />
      <Row justify="flex-end" style={sideStyle}>
        {actions}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
