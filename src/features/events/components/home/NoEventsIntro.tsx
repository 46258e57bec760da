import { StyleSheet } from 'react-native';
import { AppButton, AppText, Column } from '../../../../components/ui';
import { faPlus } from '../../../../components/ui/icons';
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

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.s },
});
