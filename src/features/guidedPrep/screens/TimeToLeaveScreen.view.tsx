import {
  AppBarTitle,
  RunSummary,
  ScreenLayout,
  ScreenScrollView,
  type RunSummaryProps,
} from '../../../components/common';
import {
  AppButton,
  AppText,
  Column,
  IconButton,
  IconTile,
  Row,
  ToneBadge,
} from '../../../components/ui';
import { faDoorOpen, faXmark } from '../../../components/ui/icons';
import {
  formatRunResult,
  projectRun,
} from '../../../core/guidedPrep/projection';
import { formatDurationMin } from '../../../core/time/durationFormat';
import { MINUTE_MS } from '../../../core/time/units';
import { useIsShortScreen } from '../../../theme';
import {
  CommutePanel,
  type CommutePanelProps,
} from '../components/CommutePanel';
import { ShareLatenessButton } from '../components/ShareLatenessButton';
import { UndoButton } from '../components/UndoButton';
import { styles } from './TimeToLeaveScreen.styles';

interface TimeToLeaveScreenViewProps extends CommutePanelProps {
  summary: RunSummaryProps;
  onLeave(): void;
  onClose(): void;
}

export function TimeToLeaveScreenView({
  summary,
  onLeave,
  onClose,
  ...commuteProps
}: TimeToLeaveScreenViewProps) {
  const { event, clock, projectedArrivalAt } = commuteProps;
  const isShortScreen = useIsShortScreen();
  const latenessMin = (projectedArrivalAt - event.arrivalAt) / MINUTE_MS;
  const isLate = latenessMin > 0;
  const marginText = isLate
    ? `Running ${formatDurationMin(latenessMin)} late`
    : formatRunResult(projectRun(event, clock.now));
  return (
    <ScreenLayout
      background="screen"
      appBar={
        <Row isFlexible style={styles.appBar}>
          <IconButton icon={faXmark} label="Close" onPress={onClose} />
          <UndoButton fallback={<AppBarTitle title={event.title} />} />
        </Row>
      }
      footer={<AppButton label="I'm leaving" onPress={onLeave} />}
    >
      <ScreenScrollView>
        <Column align="center" gap="m" style={styles.hero}>
          {!isShortScreen && (
            <IconTile icon={faDoorOpen} tone="filled" size={96} />
          )}
          <AppText role="heading" variant="hero" align="center">
            Time to leave
          </AppText>
          <ToneBadge
            text={marginText}
            tone={isLate ? 'red' : 'green'}
            isLarge
          />
        </Column>
        <CommutePanel {...commuteProps} />
        {isLate && <ShareLatenessButton event={event} />}
        <RunSummary {...summary} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
