import { StyleSheet } from 'react-native';
import { TitledSection } from '../../../../components/common';
import {
  BufferField,
  MinutesField,
  MinutesSheet,
  type OverlayControl,
} from '../../../../components/modals';
import {
  AppPressable,
  AppText,
  ListRow,
  Row,
  RowPanel,
  TextButton,
} from '../../../../components/ui';
import type { EventDraft } from '../../../../core/drafts/eventDraft';
import { COMMUTE_LIMIT } from '../../../../core/input/limits';
import { SIZES } from '../../../../theme';
import type { UpdateDraft } from '../../hooks/useEventDraft';

const COMMUTE_SHEET_TITLE = 'How long to get there?';
const COMMUTE_INPUT_PROPS = {
  limit: COMMUTE_LIMIT,
  presetsMin: [0, 5, 10, 15, 20, 30, 45, 60],
};

interface CommuteSectionProps {
  draft: EventDraft;
  onChange: UpdateDraft;
  onEstimate(): void;
}

export interface CommutePromptProps extends OverlayControl {
  onChange(commuteMin: number): void;
}

/** Asks for the commute when Save finds that the draft has none. */
export function CommutePrompt({
  onEstimate,
  ...sheetProps
}: CommutePromptProps & { onEstimate(): void }) {
  function handleEstimate() {
    sheetProps.onClose();
    onEstimate();
  }

  return (
    <MinutesSheet
      title={COMMUTE_SHEET_TITLE}
      minutes={null}
      {...COMMUTE_INPUT_PROPS}
      {...sheetProps}
    >
      <TextButton label="Not sure? Estimate it" onPress={handleEstimate} />
    </MinutesSheet>
  );
}

export function CommuteSection({
  draft,
  onChange,
  onEstimate,
}: CommuteSectionProps) {
  const { destinationLabel, travelMode } = draft;
  return (
    <TitledSection title="Get there">
      <RowPanel>
        <Row gap="s" canWrap style={styles.commuteRow}>
          <AppPressable
            aria-label="Estimate commute"
            accessibilityHint={destinationLabel ?? undefined}
            onPress={onEstimate}
            style={styles.estimateButton}
          >
            <AppText variant="label">Commute</AppText>
            {destinationLabel ? (
              <AppText variant="detail" color="textSecondary" numberOfLines={2}>
                {destinationLabel}
              </AppText>
            ) : null}
            <AppText variant="detail" weight="semibold" color="accent">
              Estimate commute
            </AppText>
          </AppPressable>
          <MinutesField
            label="Commute"
            sheetTitle={COMMUTE_SHEET_TITLE}
            minutes={draft.commuteMin}
            onChange={commuteMin =>
              onChange({ commuteMin, destinationLabel, travelMode })
            }
            {...COMMUTE_INPUT_PROPS}
          />
        </Row>
        <ListRow
          title="Buffer"
          subtitle="Spare time before you leave"
          trailing={
            <BufferField
              label="Buffer"
              minutes={draft.bufferMin}
              onChange={bufferMin => onChange({ bufferMin })}
            />
          }
        />
      </RowPanel>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  commuteRow: { paddingVertical: 6 },
  estimateButton: {
    flexGrow: 1,
    flexBasis: 150,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
});
