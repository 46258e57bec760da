import type { ColorName } from '../../theme';
import { AppText, ClockTimeText, Column } from '../ui';

interface CaptionedTimeProps {
  caption: string;
  timeText: string;
  color?: ColorName;
  align?: 'flex-start' | 'flex-end';
}

export function CaptionedTime({
  caption,
  timeText,
  color,
  align,
}: CaptionedTimeProps) {
  return (
    <Column accessible align={align}>
      <AppText variant="detail" color="textSecondary">
        {caption}
      </AppText>
      <ClockTimeText text={timeText} variant="heading" color={color} />
    </Column>
  );
}
