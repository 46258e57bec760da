import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { SIZES, SPACING } from '../../../theme';
import {
  AppIcon,
  Row,
  useVerticalDrag,
  type VerticalDragCallbacks,
} from '../../ui';
import { faGripVertical } from '../../ui/icons';
import { getTaskIcon } from '../iconLookup';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderHandleProps extends VerticalDragCallbacks {
  taskName: string;
  /** "2 of 3". */
  positionText: string;
  onMove(step: -1 | 1): void;
}

export function ReorderHandle({
  taskName,
  positionText,
  onMove,
  ...dragCallbacks
}: ReorderHandleProps) {
  const responderProps = useVerticalDrag(dragCallbacks);

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <Row
      accessible
      role="button"
      aria-label={`Reorder ${taskName}`}
      aria-valuetext={positionText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      gap="s"
      style={styles.handle}
      {...responderProps}
    >
      <AppIcon icon={faGripVertical} size={14} color="placeholder" />
      <AppIcon icon={getTaskIcon(taskName)} color="accent" />
    </Row>
  );
}

const styles = StyleSheet.create({
  handle: {
    minHeight: SIZES.row,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.m,
    userSelect: 'none',
  },
});
