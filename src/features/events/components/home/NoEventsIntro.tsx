import { StyleSheet } from 'react-native';
import { StatusMessage } from '../../../../components/common';
import { AppButton, AppText, Column, Panel } from '../../../../components/ui';
import { faMugHot, faPlus } from '../../../../components/ui/icons';
import { SPACING, useIsLargeText } from '../../../../theme';
import { PlanIllustration } from './PlanIllustration';

interface NoEventsIntroProps {
  uses24HourClock: boolean;
  onCreateEvent(): void;
  onOpenTemplates(): void;
}

export function NoEventsIntro({
  uses24HourClock,
  onCreateEvent,
  onOpenTemplates,
}: NoEventsIntroProps) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="xl" style={styles.intro}>
      {!isLargeText && <PlanIllustration uses24HourClock={uses24HourClock} />}
      <Column gap="s">
        <AppText role="heading" variant="heading" align="center">
          No events yet
        </AppText>
        <AppText color="textSecondary" align="center">
          {'Say when you need to be there.\nDoorby works out when to start.'}
        </AppText>
      </Column>
      <Column gap="m">
        <AppButton label="New event" icon={faPlus} onPress={onCreateEvent} />
        <AppButton
          label="Use a template"
          variant="secondary"
          onPress={onOpenTemplates}
        />
      </Column>
    </Column>
  );
}

/** Replaces the banner when only past events exist. */
export function NothingPlannedPanel() {
  return (
    <Panel>
      <StatusMessage
        icon={faMugHot}
        title="Nothing planned"
        message="Add an event, or open a past one to plan it again."
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.s },
});
