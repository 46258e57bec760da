import { getActualDurationMs } from '../../core/history/learnedDurations';
import { formatDurationMin } from '../../core/time/durationFormat';
import { MINUTE_MS } from '../../core/time/units';
import type { EventTask, TaskDefinition } from '../../core/types';
import { AppButton, AppText, ListRow, Row, RowPanel } from '../ui';
import { TitledSection } from './TitledSection';

export interface RunSummaryProps {
  rows: { task: EventTask; suggestedMin: number | null }[];
  onAcceptSuggestion(suggestion: TaskDefinition): void;
}

function formatTaskResult(task: EventTask): string {
  const actualMs = getActualDurationMs(task);
  if (actualMs === null) {
    return task.state === 'skipped' ? 'Skipped' : 'Not done';
  }
  const actualMin = Math.round(actualMs / MINUTE_MS);
  return `${actualMin < 1 ? 'Under 1' : actualMin} of ${task.durationMin} min`;
}

export function RunSummary({ rows, onAcceptSuggestion }: RunSummaryProps) {
  return (
    <TitledSection title="How it went">
      <RowPanel>
        {rows.map(({ task, suggestedMin }) => (
          <ListRow
            key={task.id}
            title={task.name}
            subtitle={
              suggestedMin === null
                ? null
                : `Usually takes you ${formatDurationMin(suggestedMin)}`
            }
            trailing={
              <Row gap="s" canWrap>
                <AppText variant="detail" color="textSecondary">
                  {formatTaskResult(task)}
                </AppText>
                {suggestedMin !== null && (
                  <AppButton
                    label={`Use ${suggestedMin}`}
                    accessibilityHint={`Sets the minutes for ${task.name}`}
                    variant="tinted"
                    size="small"
                    onPress={() =>
                      onAcceptSuggestion({
                        name: task.name,
                        durationMin: suggestedMin,
                      })
                    }
                  />
                )}
              </Row>
            }
          />
        ))}
      </RowPanel>
    </TitledSection>
  );
}
