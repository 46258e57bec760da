import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createStylesHook,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useColors,
  type TextVariant,
} from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  hasBackground?: boolean;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  label,
  variant = 'label',
  hasBackground,
  style,
  ...inputProps
}: AppTextInputProps) {
  const colors = useColors();
  const styles = useStyles();
  // lineHeight is omitted: it misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.placeholder}
      returnKeyType="done"
      underlineColorAndroid="transparent"
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize },
        hasBackground && styles.background,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  background: {
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
}));
