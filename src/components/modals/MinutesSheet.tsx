import { useState, type ReactNode } from 'react';
import { isInRange, type MinutesLimit } from '../../core/input/limits';
import {
  parseDurationMinutes,
  validateMinutesInput,
} from '../../core/input/parseDuration';
import { formatDurationMin } from '../../core/time/durationFormat';
import {
  createStylesHook,
  RADII,
  SIZES,
  SPACING,
  useIsLargeText,
} from '../../theme';
import {
  AppButton,
  AppText,
  AppTextInput,
  Column,
  FieldMessage,
  IconButton,
  NUMERIC_INPUT_PROPS,
  Row,
  ValueChip,
} from '../ui';
import { faMinus, faPlus } from '../ui/icons';
import { BottomSheet, SheetBody } from './BottomSheet';
import type { OverlayControl } from './Overlay';

export interface MinutesInputProps {
  minutes: number | null;
  limit: MinutesLimit;
  presetsMin: number[];
  /** Shown below the presets. */
  children?: ReactNode;
  onChange(minutes: number): void;
}

function MinutesForm({
  minutes,
  limit,
  presetsMin,
  onChange,
  children,
}: MinutesInputProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState(minutes === null ? '' : String(minutes));
  const [errorMessage, setErrorMessage] = useState<string>();
  const typedMin = parseDurationMinutes(text) ?? 0;

  function handleTextChange(newText: string) {
    setText(newText);
    setErrorMessage(undefined);
  }

  function handleSubmit() {
    const result = validateMinutesInput(text, limit);
    if (result.isValid) {
      onChange(result.minutes);
    } else {
      setErrorMessage(result.message);
    }
  }

  function getStepProps(stepMin: number) {
    return {
      disabled: !isInRange(typedMin + stepMin, limit),
      onPress: () => handleTextChange(String(typedMin + stepMin)),
      style: styles.stepButton,
    };
  }

  return (
    <SheetBody footer={<AppButton label="Set" onPress={handleSubmit} />}>
      <Column>
        <Row gap="s">
          <IconButton
            icon={faMinus}
            color="text"
            label="One minute less"
            {...getStepProps(-1)}
          />
          <AppTextInput
            label="Minutes"
            variant={isLargeText || text.length > 4 ? 'heading' : 'display'}
            placeholder="–"
            value={text}
            {...NUMERIC_INPUT_PROPS}
            selectTextOnFocus
            onChangeText={handleTextChange}
            onSubmitEditing={handleSubmit}
            style={styles.input}
          />
          <IconButton
            icon={faPlus}
            color="text"
            label="One minute more"
            {...getStepProps(1)}
          />
        </Row>
        <Column align="center" style={styles.hint}>
          {errorMessage ? (
            <FieldMessage message={errorMessage} />
          ) : (
            <AppText variant="detail" color="textSecondary">
              {typedMin >= 60 && typedMin <= limit.max
                ? formatDurationMin(typedMin)
                : 'minutes'}
            </AppText>
          )}
        </Column>
      </Column>
      <Row gap="s" canWrap>
        {presetsMin.map(presetMin => (
          <ValueChip
            key={presetMin}
            text={`${presetMin} min`}
            onPress={() => onChange(presetMin)}
            style={[styles.preset, isLargeText && styles.largePreset]}
          />
        ))}
      </Row>
      {children}
    </SheetBody>
  );
}

export function MinutesSheet({
  title,
  isOpen,
  onClose,
  ...inputProps
}: MinutesInputProps & OverlayControl & { title: string }) {
  function handleChange(minutes: number) {
    onClose();
    inputProps.onChange(minutes);
  }

  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={onClose}>
      <MinutesForm {...inputProps} onChange={handleChange} />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  stepButton: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  input: { flex: 1, minHeight: 72, textAlign: 'center', color: colors.accent },
  hint: { minHeight: 26 },
  preset: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: SPACING.xs },
  largePreset: { flexBasis: '45%' },
}));
