import { StyleSheet } from 'react-native';
import { getTaskIcon } from '../../../components/common';
import {
  MenuSheet,
  RoutineNameSheet,
  useOverlayControl,
} from '../../../components/modals';
import {
  AppButton,
  AppPressable,
  AppText,
  IconButton,
  IconTile,
  Panel,
  Row,
} from '../../../components/ui';
import {
  faCopy,
  faEllipsis,
  faListCheck,
  faPen,
  faTrashCan,
} from '../../../components/ui/icons';
import { formatTaskSummary } from '../../../core/events/taskSummary';
import type { Routine } from '../../../core/types';
import { SIZES, SPACING } from '../../../theme';
import type { RoutineCommands } from '../hooks/useRoutineCommands';

const MAX_ICON_COUNT = 4;

export interface RoutineItemProps {
  routine: Routine;
  commands: RoutineCommands;
}

function RoutineMenuButton({ routine, commands }: RoutineItemProps) {
  const [menuSheet, openMenuSheet] = useOverlayControl();
  const [nameSheet, openNameSheet] = useOverlayControl();
  return (
    <>
      <IconButton
        icon={faEllipsis}
        iconSize={18}
        label={`Options for ${routine.name}`}
        onPress={openMenuSheet}
        style={styles.menuButton}
      />
      <MenuSheet
        title={routine.name}
        items={[
          {
            label: 'Edit tasks',
            icon: faListCheck,
            onPress: () => commands.editRoutine(routine),
          },
          { label: 'Rename', icon: faPen, onPress: openNameSheet },
          {
            label: 'Duplicate',
            icon: faCopy,
            onPress: () => commands.duplicateRoutine(routine),
          },
          {
            label: 'Delete',
            icon: faTrashCan,
            isDestructive: true,
            onPress: () => commands.deleteRoutine(routine),
          },
        ]}
        {...menuSheet}
      />
      <RoutineNameSheet
        title="Rename routine"
        initialName={routine.name}
        onSubmit={name => commands.renameRoutine(routine, name)}
        {...nameSheet}
      />
    </>
  );
}

export function RoutineCard({ routine, commands }: RoutineItemProps) {
  return (
    <Panel style={styles.card}>
      <Row align="flex-start">
        <AppPressable
          onPress={() => commands.editRoutine(routine)}
          style={styles.title}
        >
          <AppText variant="title">{routine.name}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatTaskSummary(routine.tasks)}
          </AppText>
        </AppPressable>
        <RoutineMenuButton routine={routine} commands={commands} />
      </Row>
      <Row gap="s" justify="space-between" canWrap>
        <Row gap="xs">
          {routine.tasks.slice(0, MAX_ICON_COUNT).map(task => (
            <IconTile key={task.id} icon={getTaskIcon(task.name)} />
          ))}
        </Row>
        <AppButton
          label="Plan"
          aria-label={`Plan ${routine.name}`}
          variant="outlined"
          size="small"
          onPress={() => commands.planRoutine(routine)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.s },
  title: { flex: 1, minHeight: SIZES.touchTarget },
  menuButton: { marginRight: -SPACING.m },
});
