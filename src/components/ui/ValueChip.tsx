import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { faCheck } from './icons';

interface ValueChipProps extends AppPressableProps {
  text: string;
  /** Given only for a chip whose role is "radio" or "checkbox". */
  isChecked?: boolean;
  /** Distinguishes a checked chip that stands alone from a primary button. */
  showsCheckmark?: boolean;
}

/** A value that opens its sheet, or one option of a choice. */
export function ValueChip({
  text,
  isChecked,
  showsCheckmark,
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
      {showsCheckmark && isChecked && (
        <AppIcon icon={faCheck} size={13} color="onAccent" />
      )}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
  checked: { backgroundColor: colors.accentFill },
  text: { flexShrink: 1, fontSize: 15 },
}));
