import { StyleSheet } from 'react-native';
import { getOccasionIcon } from '../../../components/common';
import {
  AppPressable,
  DisclosureIcon,
  IconTile,
  ListRow,
  Panel,
  ProBadge,
  Row,
  ToneBadge,
} from '../../../components/ui';
import { getTotalDurationMin } from '../../../core/events/schedule';
import { formatDurationMin } from '../../../core/time/durationFormat';
import { formatMinuteOfDay } from '../../../core/time/timeFormat';
import type { TemplateArrival } from '../../../core/types';
import type { BundledTemplate } from '../../../data/templates';
import { SPACING } from '../../../theme';

const MAX_NAMED_TASK_COUNT = 3;

interface TemplateCardProps {
  template: BundledTemplate;
  isLocked: boolean;
  uses24HourClock: boolean;
  onPress(): void;
}

function formatArrival(
  arrival: TemplateArrival,
  uses24HourClock: boolean,
): string {
  if (arrival.kind === 'timeOfDay') {
    return `arrive ${formatMinuteOfDay(arrival.minuteOfDay, uses24HourClock)}`;
  }
  return arrival.offsetMin === 60
    ? 'in an hour'
    : `in ${formatDurationMin(arrival.offsetMin)}`;
}

export function TemplateCard({
  template,
  isLocked,
  uses24HourClock,
  onPress,
}: TemplateCardProps) {
  const { tasks } = template.routine;
  const durationText = formatDurationMin(getTotalDurationMin(tasks));
  return (
    <AppPressable onPress={onPress}>
      <Panel style={styles.card}>
        <ListRow
          title={template.title}
          titleVariant="title"
          subtitle={`${durationText} to get ready · ${formatArrival(template.arrival, uses24HourClock)}`}
          leading={
            <IconTile
              icon={getOccasionIcon(template.id)}
              tone={template.isPremium ? 'pro' : 'accent'}
            />
          }
          trailing={isLocked ? <ProBadge /> : <DisclosureIcon />}
        />
        <Row gap="xs" canWrap>
          {tasks.slice(0, MAX_NAMED_TASK_COUNT).map(task => (
            <ToneBadge key={task.id} text={task.name} />
          ))}
          {tasks.length > MAX_NAMED_TASK_COUNT && (
            <ToneBadge text={`+${tasks.length - MAX_NAMED_TASK_COUNT}`} />
          )}
        </Row>
      </Panel>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
});
