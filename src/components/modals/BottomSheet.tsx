import { useState, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  DURATIONS_MS,
  OVERLAY_SHADOW,
  RADII,
  SPACING,
} from '../../theme';
import { KeyboardSafeView, useBottomPadding } from '../common/KeyboardSafeView';
import { AppText, Column, IconButton, Row, useVerticalDrag } from '../ui';
import { faXmark } from '../ui/icons';
import { Overlay, type OverlayControl } from './Overlay';

const CLOSE_DRAG_DISTANCE = 80;

interface BottomSheetProps extends OverlayControl {
  title: string;
  /** A SheetBody. It is mounted anew each time the sheet opens. */
  children: ReactNode;
}

function SheetFrame({
  title,
  onClose,
  progress,
  children,
}: BottomSheetProps & { progress: Animated.Value }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.s;
  const paddingBottom = useBottomPadding();
  const { height } = useWindowDimensions();
  const [translateY] = useState(() =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
  );

  const responderProps = useVerticalDrag({
    onDragMove: offsetY => progress.setValue(1 - Math.max(0, offsetY) / height),
    onDragEnd(offsetY) {
      if (offsetY > CLOSE_DRAG_DISTANCE) {
        onClose();
      } else {
        Animated.timing(progress, {
          toValue: 1,
          duration: DURATIONS_MS.press,
          useNativeDriver: true,
        }).start();
      }
    },
  });

  return (
    <KeyboardSafeView style={[styles.container, { paddingTop }]}>
      <Animated.View
        style={[styles.sheet, { paddingBottom, transform: [{ translateY }] }]}
      >
        <View style={styles.dragIndicator} />
        <Row style={styles.header}>
          <Column isFlexible style={styles.dragArea} {...responderProps}>
            <AppText role="heading" variant="subheading" numberOfLines={2}>
              {title}
            </AppText>
          </Column>
          <IconButton
            icon={faXmark}
            iconSize={18}
            label="Close"
            onPress={onClose}
            style={styles.closeButton}
          />
        </Row>
        {children}
      </Animated.View>
    </KeyboardSafeView>
  );
}

export function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay
      isOpen={props.isOpen}
      onClose={props.onClose}
      renderContent={progress => <SheetFrame {...props} progress={progress} />}
    />
  );
}

/** Scrolling content above a footer that stays visible over the keyboard. */
export function SheetBody({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer && (
        <Column gap="s" style={styles.footer}>
          {footer}
        </Column>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
    backgroundColor: colors.panel,
    boxShadow: OVERLAY_SHADOW,
  },
  dragIndicator: {
    position: 'absolute',
    top: SPACING.s,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingLeft: SPACING.l, paddingRight: SPACING.xs },
  dragArea: { paddingTop: SPACING.xl, paddingBottom: SPACING.m },
  closeButton: { marginTop: SPACING.m },
  body: { gap: SPACING.m, paddingHorizontal: SPACING.l },
  footer: { paddingTop: SPACING.l, paddingHorizontal: SPACING.l },
}));
