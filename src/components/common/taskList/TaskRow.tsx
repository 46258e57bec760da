import type { Ref } from 'react';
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
import type { RowDrag } from './useDragReorder';

const DURATION_PRESETS_MIN = [2, 5, 10, 15, 20, 30, 45, 60];

interface TaskRowProps {
  task: TaskDraft;
  index: number;
  taskCount: number;
  suggestedMin: number | null;
  errorMessage: string | undefined;
  shouldAutoFocus: boolean;
  drag: RowDrag;
  inputRef: Ref<TextInput>;
  onNameChange(name: string): void;
  onDurationChange(durationMin: number): void;
  onMove(step: -1 | 1): void;
  onReturnKey(): void;
  onRemove(): void;
}

export function TaskRow({
  task,
  index,
  suggestedMin,
  drag,
  ...props
}: TaskRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const taskName = task.name.trim() || `Task ${index + 1}`;
  return (
    <Animated.View
      onLayout={drag.onLayout}
      style={[
        drag.isDragged && styles.dragged,
        { transform: [{ translateY: drag.translateY }] },
      ]}
    >
      <Row canWrap justify="flex-end" style={isLargeText && styles.largeRow}>
        <ReorderHandle
          taskName={taskName}
          positionText={`${index + 1} of ${props.taskCount}`}
          dragCallbacks={drag}
          onMove={props.onMove}
        />
        <AppTextInput
          ref={props.inputRef}
          label={`Task ${index + 1} name`}
          placeholder="Task name"
          multiline
          value={task.name}
          autoFocus={props.shouldAutoFocus}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={props.onNameChange}
          onSubmitEditing={props.onReturnKey}
          style={[styles.input, isLargeText && styles.largeInput]}
        />
        <MinutesField
          label={`${taskName} duration`}
          sheetTitle={taskName}
          minutes={task.durationMin}
          limit={TASK_DURATION_LIMIT}
          presetsMin={DURATION_PRESETS_MIN}
          onChange={props.onDurationChange}
        />
        <IconButton
          icon={faXmark}
          iconSize={15}
          label={`Remove ${taskName}`}
          onPress={props.onRemove}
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
              onPress={() => props.onDurationChange(suggestedMin)}
            />
          </Row>
        )}
        <FieldMessage message={props.errorMessage} />
        <Divider />
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  dragged: {
    zIndex: 1,
    borderRadius: RADII.tile,
    backgroundColor: colors.panel,
    boxShadow: OVERLAY_SHADOW,
  },
  input: { flexGrow: 1, flexBasis: 0, marginRight: SPACING.s },
  largeRow: { paddingBottom: SPACING.s },
  largeInput: { flexBasis: '70%' },
  details: { paddingHorizontal: SPACING.l },
  suggestion: {
    marginBottom: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentBackground,
  },
}));
