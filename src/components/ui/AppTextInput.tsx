import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import {
  createStylesHook,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useColors,
  type TextVariant,
} from '../../theme';

const IS_ANDROID = Platform.OS === 'android';

/** A keyboard that starts with digits and also has the letters of "1h 30" and "5 pm". */
export const NUMERIC_INPUT_PROPS = {
  keyboardType: IS_ANDROID ? 'visible-password' : 'numbers-and-punctuation',
  autoCorrect: false,
  importantForAutofill: 'no',
} as const;

export interface AppTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  hasBackground?: boolean;
  /**
   * Android applies autoFocus before layout, which scrolls to the top, and before a
   * new Modal has window focus, which shows no keyboard. There it is delayed.
   */
  autoFocusDelayMs?: number;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
  ref?: Ref<TextInput>;
}

/** Holds one line of text. With multiline, that line wraps instead of scrolling. */
export function AppTextInput({
  label,
  variant = 'label',
  hasBackground,
  autoFocus,
  autoFocusDelayMs = 100,
  ref,
  onChangeText,
  onSubmitEditing,
  style,
  ...inputProps
}: AppTextInputProps) {
  const colors = useColors();
  const styles = useStyles();
  // lineHeight is omitted: it misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  useEffect(() => {
    if (autoFocus && IS_ANDROID) {
      const timeoutId = setTimeout(
        () => inputRef.current?.focus(),
        autoFocusDelayMs,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [autoFocus, autoFocusDelayMs]);

  // A multiline input accepts line breaks from the clipboard or a hardware keyboard.
  function handleTextChange(text: string) {
    if (
      text.replace('\n', '') === inputProps.value &&
      text !== inputProps.value
    ) {
      onSubmitEditing?.();
    } else {
      onChangeText(text.replace(/[\r\n]+/g, ' '));
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      autoFocus={autoFocus && !IS_ANDROID}
      placeholderTextColor={colors.placeholder}
      returnKeyType="done"
      underlineColorAndroid="transparent"
      submitBehavior="blurAndSubmit"
      scrollEnabled={false}
      onChangeText={handleTextChange}
      onSubmitEditing={onSubmitEditing}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize },
        inputProps.multiline && styles.multiline,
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
  // iOS aligns multiline text to the top, so padding centres a single line.
  multiline: { paddingTop: SPACING.m, paddingBottom: SPACING.m },
  background: {
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
}));
