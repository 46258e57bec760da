import { TEXT_STYLES } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

const DIGITS_PATTERN = /(\d+:\d\d)/;
const MIN_AFFIX_FONT_SIZE = 12;

/** Renders the day and the AM or PM of text in a smaller font than its digits. */
export function ClockTimeText({
  text,
  ...textProps
}: AppTextProps & { text: string }) {
  const { variant = 'body', color, weight } = textProps;
  const [dayText, digits, periodText] = text.split(DIGITS_PATTERN);
  const fontSize = Math.max(
    MIN_AFFIX_FONT_SIZE,
    TEXT_STYLES[variant].fontSize * 0.45,
  );
  const affixProps = {
    variant,
    color,
    weight,
    style: { fontSize, letterSpacing: 0 },
  };
  return (
    <AppText {...textProps}>
      {dayText ? <AppText {...affixProps}>{dayText}</AppText> : null}
      {digits}
      {periodText ? <AppText {...affixProps}>{periodText}</AppText> : null}
    </AppText>
  );
}
