import { ScrollView, View } from 'react-native';
import { AppBarTitle, ScreenLayout } from '../../../components/common';
import {
  AppPressable,
  AppText,
  Column,
  IconButton,
} from '../../../components/ui';
import { faListUl } from '../../../components/ui/icons';
import type { RunningTask } from '../../../core/events/tasks';
import { formatTaskPosition } from '../../../core/events/taskSummary';
import type { CountdownLevel } from '../../../core/guidedPrep/countdown';
import type { PrepEvent } from '../../../core/types';
import { APP_BAR_MAX_FONT_SCALE } from '../../../theme';
import { CountdownDial } from '../components/CountdownDial';
import { LeaveCountdown } from '../components/LeaveCountdown';
import { LevelBackground } from '../components/LevelBackground';
import { NextStepHint } from '../components/NextStepHint';
import { RunProgressBar } from '../components/RunProgressBar';
import {
  TaskControls,
  type TaskControlsProps,
} from '../components/TaskControls';
import { UndoButton } from '../components/UndoButton';
import { useRunLayout } from '../hooks/useRunLayout';
import { styles } from './GuidedPrepScreen.styles';

interface GuidedPrepScreenViewProps extends TaskControlsProps {
  event: PrepEvent;
  task: RunningTask;
  level: CountdownLevel;
  onStop(): void;
  onOpenTimeline(): void;
}

export function GuidedPrepScreenView({
  event,
  task,
  level,
  onStop,
  onOpenTimeline,
  ...controlProps
}: GuidedPrepScreenViewProps) {
  const { taskNameVariant, isLeaveCountdownPinned } = useRunLayout();
  const appBar = (
    <>
      <AppPressable onPress={onStop} style={styles.appBarButton}>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={APP_BAR_MAX_FONT_SCALE}
        >
          Stop
        </AppText>
      </AppPressable>
      <UndoButton fallback={<AppBarTitle title={event.title} />} />
      <IconButton
        icon={faListUl}
        label="Timeline"
        onPress={onOpenTimeline}
        style={styles.appBarButton}
      />
    </>
  );
  const footer = (
    <Column gap="m">
      {isLeaveCountdownPinned && <LeaveCountdown event={event} />}
      <TaskControls {...controlProps} />
    </Column>
  );

  return (
    <Column isFlexible>
      <LevelBackground level={level} />
      <ScreenLayout
        background="transparent"
        appBar={appBar}
        footer={footer}
        footerStyle={styles.footer}
      >
        <View style={styles.progress}>
          <RunProgressBar event={event} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View accessible role="heading">
            <AppText
              variant="caption"
              weight="medium"
              color="textSecondary"
              align="center"
            >
              {formatTaskPosition(task, event)}
            </AppText>
            <AppText variant={taskNameVariant} align="center">
              {task.name}
            </AppText>
          </View>
          <CountdownDial task={task} level={level} />
          <NextStepHint event={event} />
          {!isLeaveCountdownPinned && <LeaveCountdown event={event} />}
        </ScrollView>
      </ScreenLayout>
    </Column>
  );
}
