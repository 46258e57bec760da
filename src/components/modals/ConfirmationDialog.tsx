import { Animated, ScrollView, View } from 'react-native';
import { createStylesHook, OVERLAY_SHADOW, RADII, SPACING } from '../../theme';
import { AppButton, AppText, Column } from '../ui';
import { Overlay } from './Overlay';

export interface ConfirmationText {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps {
  text: ConfirmationText;
  isOpen: boolean;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationDialog({
  text,
  isOpen,
  onAnswer,
}: ConfirmationDialogProps) {
  const styles = useStyles();
  return (
    <Overlay
      isOpen={isOpen}
      onClose={() => onAnswer(false)}
      renderContent={progress => (
        <View style={styles.container}>
          <Animated.View
            role="alertdialog"
            style={[styles.dialog, { opacity: progress }]}
          >
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <Column gap="s">
                <AppText role="heading" variant="subheading" align="center">
                  {text.title}
                </AppText>
                <AppText color="textSecondary" align="center">
                  {text.message}
                </AppText>
              </Column>
              <Column gap="s">
                <AppButton
                  label={text.confirmLabel}
                  variant={text.isDestructive ? 'destructive' : 'primary'}
                  onPress={() => onAnswer(true)}
                />
                <AppButton
                  label={text.cancelLabel ?? 'Cancel'}
                  variant="secondary"
                  onPress={() => onAnswer(false)}
                />
              </Column>
            </ScrollView>
          </Animated.View>
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 64,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    borderRadius: RADII.banner,
    backgroundColor: colors.panel,
    boxShadow: OVERLAY_SHADOW,
  },
  content: { gap: SPACING.xl, padding: SPACING.xl },
}));
