import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { NoticeCard } from '../components/common';
import { Column, TextButton, useAnnouncement } from '../components/ui';
import { faBell, faTriangleExclamation } from '../components/ui/icons';
import { useActions, useStoreValue } from '../contexts';
import { findActiveEvent } from '../core/events/eventCollection';
import { SPACING } from '../theme';

const START_TITLE = 'Time to start';
const WRITE_FAILURE_TITLE = "Couldn't save your last change";

interface AppNoticesProps {
  /** An event that started while the user was on another screen. */
  startedEventId: string | null;
}

export function AppNotices({ startedEventId }: AppNoticesProps) {
  const { requestEventNavigation } = useActions();
  const hasWriteFailure = useStoreValue(state => state.hasWriteFailure);
  const startedEvent = useStoreValue(state => {
    const activeEvent = findActiveEvent(state);
    return activeEvent?.id === startedEventId ? activeEvent : undefined;
  });

  // Every screen in the stack mounts the notices; only the visible one announces them.
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && startedEvent ? START_TITLE : undefined);
  useAnnouncement(
    isFocused && hasWriteFailure ? WRITE_FAILURE_TITLE : undefined,
  );

  if (!startedEvent && !hasWriteFailure) {
    return null;
  }
  return (
    <Column role="alert" gap="s" style={styles.notices}>
      {startedEvent && (
        <NoticeCard
          icon={faBell}
          tone="accent"
          title={START_TITLE}
          message={startedEvent.title}
        >
          <TextButton
            label="Open countdown"
            onPress={() => requestEventNavigation(startedEvent.id)}
          />
        </NoticeCard>
      )}
      {hasWriteFailure && (
        <NoticeCard
          icon={faTriangleExclamation}
          tone="amber"
          title={WRITE_FAILURE_TITLE}
          message="Doorby keeps trying. Your phone may be low on space."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
});
