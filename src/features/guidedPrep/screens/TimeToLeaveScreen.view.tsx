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
import { useIsShortScreen } from '../../../theme';
import {
  JourneyPanel,
  type JourneyPanelProps,
} from '../components/JourneyPanel';
import { ShareLatenessButton } from '../components/ShareLatenessButton';
import { UndoButton } from '../components/UndoButton';
import { styles } from './TimeToLeaveScreen.styles';

interface TimeToLeaveScreenViewProps extends JourneyPanelProps {
  summary: RunSummaryProps;
  onLeave(): void;
  onClose(): void;
}

export function TimeToLeaveScreenView({
  summary,
  onLeave,
  onClose,
  ...journeyProps
}: TimeToLeaveScreenViewProps) {
  const { event, clock, projectedArrivalAt } = journeyProps;
  const isShortScreen = useIsShortScreen();
  const projection = projectRun(event, clock.now);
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
            text={formatRunResult(projection)}
            tone={projection.latenessMin > 0 ? 'red' : 'green'}
            isLarge
          />
        </Column>
        <JourneyPanel {...journeyProps} />
        {projectedArrivalAt > event.arrivalAt && (
          <ShareLatenessButton event={event} />
        )}
        <RunSummary {...summary} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
