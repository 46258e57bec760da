import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  RADII,
  SIZES,
  SPACING,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { AppIcon, type IconDefinition } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

const VARIANT_COLORS = {
  primary: { text: 'onAccent', fill: 'accentFill', border: 'accentFill' },
  secondary: { text: 'text', fill: 'panel', border: 'borderStrong' },
  outlined: { text: 'accent', fill: 'panel', border: 'border' },
  tinted: { text: 'accent', fill: 'accentBackground', border: 'transparent' },
  destructive: { text: 'red', fill: 'redBackground', border: 'transparent' },
  inverse: { text: 'accentFill', fill: 'onAccent', border: 'onAccent' },
  muted: { text: 'textSecondary', fill: 'transparent', border: 'transparent' },
  plain: { text: 'accent', fill: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

const TEXT_VARIANTS_BY_SIZE = {
  inline: 'caption',
  small: 'caption',
  regular: 'button',
  large: 'subheading',
} as const satisfies Record<string, TextVariant>;

interface AppButtonProps extends AppPressableProps {
  label: string;
  onPress(): void;
  icon?: IconDefinition;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof TEXT_VARIANTS_BY_SIZE;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontScale?: number;
}

export function AppButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  maxFontScale,
  style,
  ...pressableProps
}: AppButtonProps) {
  const colors = useColors();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      {...pressableProps}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && (
        <AppIcon icon={icon} size={size === 'large' ? 18 : 15} color={text} />
      )}
      <AppText
        variant={TEXT_VARIANTS_BY_SIZE[size]}
        weight={variant === 'primary' ? 'bold' : 'semibold'}
        color={text}
        align={size === 'inline' ? undefined : 'center'}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

/** A button that looks like a link and aligns with the text around it. */
export function TextButton(buttonProps: AppButtonProps) {
  return <AppButton variant="plain" size="inline" {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  inline: { paddingHorizontal: 0, borderWidth: 0 },
  small: { paddingHorizontal: 14, borderRadius: RADII.banner },
  regular: { minHeight: SIZES.button },
  large: { minHeight: SIZES.largeButton },
  label: { flexShrink: 1 },
});
