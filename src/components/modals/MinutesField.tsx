import { BUFFER_LIMIT } from '../../core/input/limits';
import { formatDurationMin } from '../../core/time/durationFormat';
import { ValueChip } from '../ui';
import { MinutesSheet, type MinutesInputProps } from './MinutesSheet';
import { useOverlayControl } from './useOverlayControl';

const BUFFER_PRESETS_MIN = [0, 5, 10, 15, 20, 30, 45, 60];

interface MinutesFieldProps extends MinutesInputProps {
  /** Precedes the value in the accessible name. */
  label: string;
  sheetTitle?: string;
}

/** A chip that shows a duration and edits it in a MinutesSheet. */
export function MinutesField({
  label,
  sheetTitle = label,
  ...inputProps
}: MinutesFieldProps) {
  const [sheet, openSheet] = useOverlayControl();
  const text =
    inputProps.minutes === null ? 'Add' : formatDurationMin(inputProps.minutes);
  return (
    <>
      <ValueChip
        text={text}
        aria-label={`${label}, ${text}`}
        onPress={openSheet}
      />
      <MinutesSheet title={sheetTitle} {...sheet} {...inputProps} />
    </>
  );
}

export function BufferField(
  props: Omit<MinutesFieldProps, 'limit' | 'presetsMin'>,
) {
  return (
    <MinutesField
      limit={BUFFER_LIMIT}
      presetsMin={BUFFER_PRESETS_MIN}
      {...props}
    />
  );
}
