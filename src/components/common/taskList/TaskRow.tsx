import { memo, type RefObject } from 'react';
import { Animated, View, type TextInput } from 'react-native';
import { TASK_DURATION_LIMIT } from '../../../core/input/limits';
import { formatDurationMin } from '../../../core/time/durationFormat';
import type { TaskDraft } from '../../../core/types';
import {
  createStylesHook,
  OVERLAY_SHADOW,
  RADII,
  SPACING,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../theme';
import { MinutesField } from '../../modals/MinutesField';
import {
  AppText,
  AppTextInput,
  Divider,
  FieldMessage,
  IconButton,
  Row,
  TextButton,
} from '../../ui';
import { faXmark } from '../../ui/icons';
import { ReorderHandle } from './ReorderHandle';
import type { DragReorder } from './useDragReorder';
import type { TaskListEditing } from './useTaskListEditing';

const DURATION_PRESETS_MIN = [2, 5, 10, 15, 20, 30, 45, 60];
/** On a narrow screen, a longer name takes the whole first line. */
const MAX_INLINE_NAME_LENGTH = 22;

interface TaskRowProps {
  task: TaskDraft;
  index: number;
  taskCount: number;
  suggestedMin: number | null;
  errorMessage: string | undefined;
  shouldAutoFocus: boolean;
  isDragged: boolean;
  translateY: Animated.Value | number;
  /** A stable ref, so that a keystroke in another field does not re-render this row. */
  callbacksRef: RefObject<TaskListEditing & DragReorder>;
  inputsByTaskId: Map<string, TextInput | null>;
}

export const TaskRow = memo((props: TaskRowProps) => {
  const { task, index, suggestedMin, callbacksRef } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const isStacked =
    isLargeText ||
    (isNarrowScreen && task.name.length > MAX_INLINE_NAME_LENGTH);
  const taskName = task.name.trim() || `Task ${index + 1}`;
  return (
    <Animated.View
      onLayout={event =>
        callbacksRef.current.setRowHeight(
          task.id,
          event.nativeEvent.layout.height,
        )
      }
      style={[
        props.isDragged && styles.dragged,
        { transform: [{ translateY: props.translateY }] },
      ]}
    >
      <Row canWrap justify="flex-end" style={isStacked && styles.stackedRow}>
        <ReorderHandle
          taskName={taskName}
          positionText={`${index + 1} of ${props.taskCount}`}
          onDragStart={() => callbacksRef.current.startDrag(index)}
          onDragMove={offsetY => callbacksRef.current.moveDrag(index, offsetY)}
          onDragEnd={offsetY => callbacksRef.current.endDrag(index, offsetY)}
          onMove={step => callbacksRef.current.moveTask(index, index + step)}
        />
        <AppTextInput
          ref={input => {
            props.inputsByTaskId.set(task.id, input);
          }}
          label={`Task ${index + 1} name`}
          placeholder="Task name"
          multiline
          value={task.name}
          autoFocus={props.shouldAutoFocus}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={name => callbacksRef.current.renameTask(task.id, name)}
          onSubmitEditing={() => callbacksRef.current.handleReturnKey(index)}
          style={[styles.input, isStacked && styles.stackedInput]}
        />
        <MinutesField
          label={`${taskName} duration`}
          sheetTitle={taskName}
          minutes={task.durationMin}
          limit={TASK_DURATION_LIMIT}
          presetsMin={DURATION_PRESETS_MIN}
          onChange={minutes =>
            callbacksRef.current.setTaskDuration(task.id, minutes)
          }
        />
        <IconButton
          icon={faXmark}
          iconSize={15}
          label={`Remove ${taskName}`}
          onPress={() => callbacksRef.current.removeTask(task.id)}
        />
      </Row>
      <View style={styles.details}>
        {suggestedMin !== null && (
          <Row justify="space-between" canWrap style={styles.suggestion}>
            <AppText variant="detail" color="textSecondary">
              {`Usually takes you ${formatDurationMin(suggestedMin)}`}
            </AppText>
            <TextButton
              label={`Use ${suggestedMin}`}
              accessibilityHint={`Sets the minutes for ${taskName}`}
              onPress={() =>
                callbacksRef.current.setTaskDuration(task.id, suggestedMin)
              }
            />
          </Row>
        )}
        <FieldMessage message={props.errorMessage} />
        <Divider />
      </View>
    </Animated.View>
  );
});

const useStyles = createStylesHook(colors => ({
  dragged: {
    zIndex: 1,
    borderRadius: RADII.tile,
    backgroundColor: colors.panel,
    boxShadow: OVERLAY_SHADOW,
  },
  input: { flexGrow: 1, flexBasis: 0, marginRight: SPACING.s },
  stackedRow: { paddingBottom: SPACING.s },
  stackedInput: { flexBasis: '70%' },
  details: { paddingHorizontal: SPACING.l },
  suggestion: {
    marginBottom: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentBackground,
  },
}));
