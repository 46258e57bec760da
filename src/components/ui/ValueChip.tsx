import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

interface ValueChipProps extends AppPressableProps {
  text: string;
  /** Given only for a chip whose role is "radio" or "checkbox". */
  isChecked?: boolean;
}

/** A value that opens its sheet, or one option of a choice. */
export function ValueChip({
  text,
  isChecked,
  style,
  ...pressableProps
}: ValueChipProps) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-checked={isChecked}
      {...pressableProps}
      style={[styles.chip, isChecked && styles.checked, style]}
    >
      <AppText
        variant="label"
        color={isChecked ? 'onAccent' : 'text'}
        align="center"
        style={styles.text}
      >
        {text}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
  checked: { backgroundColor: colors.accentFill },
  text: { fontSize: 15 },
}));
