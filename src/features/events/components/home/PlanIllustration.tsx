import Svg, { Path } from 'react-native-svg';
import { CaptionedTime, ScheduleBar } from '../../../../components/common';
import { Column, IconTile, Panel, Row } from '../../../../components/ui';
import {
  faBus,
  faDoorOpen,
  faMugHot,
  faShirt,
  faShower,
} from '../../../../components/ui/icons';
import { formatMinuteOfDay } from '../../../../core/time/timeFormat';
import { useColors } from '../../../../theme';

const ICONS = [faShower, faShirt, faMugHot, faDoorOpen, faBus];
const SCHEDULE = {
  tasks: [15, 10, 10].map(durationMin => ({ name: '', durationMin })),
  bufferMin: 8,
  commuteMin: 17,
};

/** A picture of planning backward from an arrival. */
export function PlanIllustration({
  uses24HourClock,
}: {
  uses24HourClock: boolean;
}) {
  const colors = useColors();
  const strokeProps = {
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: 2.2,
    strokeLinecap: 'round',
  } as const;
  return (
    <Panel aria-hidden>
      <Column gap="m">
        <Row gap="s" justify="space-between" canWrap>
          <CaptionedTime
            caption="Start at"
            timeText={formatMinuteOfDay(8 * 60, uses24HourClock)}
            color="accent"
          />
          <Column isFlexible>
            <Svg width="100%" height={28} viewBox="0 0 110 28">
              <Path
                d="M105 23C80 -2 36 -2 8 21"
                strokeDasharray="2 6"
                {...strokeProps}
              />
              <Path d="M6 11v11h12" {...strokeProps} />
            </Svg>
          </Column>
          <CaptionedTime
            caption="Be there at"
            timeText={formatMinuteOfDay(9 * 60, uses24HourClock)}
            align="flex-end"
          />
        </Row>
        <Row justify="space-between">
          {ICONS.map(icon => (
            <IconTile key={icon.iconName} icon={icon} />
          ))}
        </Row>
        <ScheduleBar schedule={SCHEDULE} />
      </Column>
    </Panel>
  );
}
