import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';

interface OverlayEntry {
  element: ReactNode;
  /** False while the overlay animates out. */
  isOpen: boolean;
  onClose(): void;
}

type SetOverlay = (id: string, entry: OverlayEntry | null) => void;

export const OverlayContext = createContext<SetOverlay>(() => {});

/**
 * Renders every sheet and dialog inside one Modal. iOS cannot present two sibling
 * Modals, which a sheet that leads to a dialog would otherwise need. Their content
 * therefore has only the contexts above this host: not navigation or confirmation.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [entriesById, setEntriesById] = useState(
    new Map<string, OverlayEntry>(),
  );

  const setOverlay = useCallback<SetOverlay>((id, entry) => {
    setEntriesById(previousEntries => {
      const entries = new Map(previousEntries);
      if (entry) {
        entries.set(id, entry);
      } else {
        entries.delete(id);
      }
      return entries;
    });
  }, []);

  const topEntry = [...entriesById.values()]
    .filter(entry => entry.isOpen)
    .at(-1);
  return (
    <OverlayContext value={setOverlay}>
      {children}
      {entriesById.size > 0 && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => topEntry?.onClose()}
        >
          {[...entriesById].map(([id, entry]) => (
            <View
              key={id}
              collapsable={false}
              aria-hidden={entry !== topEntry}
              onAccessibilityEscape={entry.onClose}
              style={[StyleSheet.absoluteFill, !entry.isOpen && styles.closing]}
            >
              {entry.element}
            </View>
          ))}
        </Modal>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
