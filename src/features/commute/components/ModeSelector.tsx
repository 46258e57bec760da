import { TRAVEL_MODE_DISPLAY } from '../../../components/common';
import { AppIcon, AppPressable, AppText, Row } from '../../../components/ui';
import { TRAVEL_MODES } from '../../../core/commute/estimate';
import { formatCompactDuration } from '../../../core/time/durationFormat';
import {
  createStylesHook,
  RADII,
  SPACING,
  useIsLargeText,
} from '../../../theme';
import type { CommuteMinutes } from '../hooks/useCommuteMinutes';

export function ModeSelector({ minutes }: { minutes: CommuteMinutes }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row role="radiogroup" gap="s" align="stretch" canWrap>
      {TRAVEL_MODES.map(mode => {
        const { name, icon } = TRAVEL_MODE_DISPLAY[mode];
        const isSelected = mode === minutes.mode;
        const color = isSelected ? 'accent' : 'text';
        const estimatedMin = minutes.getEstimatedMin(mode);
        return (
          <AppPressable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => minutes.setMode(mode)}
            style={[
              styles.tile,
              isLargeText && styles.largeTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <AppIcon icon={icon} size={20} color={color} />
            <AppText variant="caption" color={color}>
              {name}
            </AppText>
            {estimatedMin !== null && (
              <AppText variant="detail" color="textSecondary">
                {formatCompactDuration(estimatedMin)}
              </AppText>
            )}
          </AppPressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 82,
    paddingVertical: SPACING.s,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.panel,
  },
  largeTile: { flexBasis: '45%' },
  selectedTile: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentBackground,
  },
}));
