import { StyleSheet } from 'react-native';
import { AppButton, Row } from '../../../components/ui';
import { faCheck } from '../../../components/ui/icons';
import {
  EXTENSION_MIN,
  type TaskOutcome,
} from '../../../core/guidedPrep/transitions';
import { SPACING } from '../../../theme';
import { useRunLayout } from '../hooks/useRunLayout';

export interface TaskControlsProps {
  onFinishTask(outcome: TaskOutcome): void;
  onExtend(): void;
}

export function TaskControls({ onFinishTask, onExtend }: TaskControlsProps) {
  const { hasSingleControlRow } = useRunLayout();
  return (
    <Row gap="s" align="stretch" canWrap>
      <AppButton
        label="Done"
        icon={faCheck}
        size="large"
        onPress={() => onFinishTask('done')}
        style={hasSingleControlRow ? styles.inlineDone : styles.fullWidthDone}
      />
      <AppButton
        label={`+${EXTENSION_MIN} min`}
        variant="secondary"
        onPress={onExtend}
        style={styles.secondary}
      />
      <AppButton
        label="Skip"
        variant="secondary"
        onPress={() => onFinishTask('skipped')}
        style={styles.secondary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidthDone: { width: '100%' },
  inlineDone: { width: '42%' },
  secondary: { flex: 1, minWidth: 64, paddingHorizontal: SPACING.xs },
});
