import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TASK_COUNT } from '../../../core/input/limits';
import { SIZES, SPACING } from '../../../theme';
import { AppButton, AppText, Row, ValueChip } from '../../ui';
import { faPlus } from '../../ui/icons';

interface TaskListFooterProps {
  isFull: boolean;
  suggestedNames: string[];
  action?: ReactNode;
  onAddBlank(): void;
  onAddNamed(name: string): void;
}

export function TaskListFooter({
  isFull,
  suggestedNames,
  action,
  onAddBlank,
  onAddNamed,
}: TaskListFooterProps) {
  return (
    <View style={styles.footer}>
      <Row justify="space-between" canWrap style={styles.actions}>
        {isFull ? (
          <AppText variant="detail" color="textSecondary">
            {`${MAX_TASK_COUNT} tasks is the limit`}
          </AppText>
        ) : (
          <AppButton
            label="Add task"
            icon={faPlus}
            variant="plain"
            onPress={onAddBlank}
            style={styles.addButton}
          />
        )}
        {action}
      </Row>
      {!isFull && suggestedNames.length > 0 && (
        <Row gap="s" canWrap style={styles.suggestions}>
          {suggestedNames.map(name => (
            <ValueChip
              key={name}
              text={name}
              aria-label={`Add ${name}`}
              onPress={() => onAddNamed(name)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.l },
  actions: { minHeight: SIZES.row, alignContent: 'center' },
  addButton: { paddingHorizontal: 0 },
  suggestions: { paddingBottom: SPACING.l },
});
