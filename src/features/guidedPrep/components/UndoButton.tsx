import type { ReactNode } from 'react';
import { AppButton, Column } from '../../../components/ui';
import { faRotateLeft } from '../../../components/ui/icons';
import { useActions, useStoreValue } from '../../../contexts';
import { useClockValue } from '../../../hooks';
import { APP_BAR_MAX_FONT_SCALE } from '../../../theme';

/** Renders fallback unless the last Done or Skip can still be undone. */
export function UndoButton({ fallback }: { fallback: ReactNode }) {
  const { undoFinishTask } = useActions();
  const expiresAt = useStoreValue(state => state.undoSnapshot?.expiresAt ?? 0);
  const canUndo = useClockValue(now => now < expiresAt);
  if (!canUndo) {
    return fallback;
  }
  return (
    <Column isFlexible align="center">
      <AppButton
        label="Undo"
        icon={faRotateLeft}
        variant="secondary"
        size="small"
        maxFontScale={APP_BAR_MAX_FONT_SCALE}
        onPress={undoFinishTask}
      />
    </Column>
  );
}
