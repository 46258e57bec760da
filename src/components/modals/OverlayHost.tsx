import {
  createContext,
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

interface OverlayRegistry {
  setOverlay(id: string, entry: OverlayEntry | null): void;
  closeAllOverlays(): void;
}

export const OverlayContext = createContext<OverlayRegistry>({
  setOverlay() {},
  closeAllOverlays() {},
});

function createRegistry(
  onChange: (entriesById: Map<string, OverlayEntry>) => void,
): OverlayRegistry {
  const entriesById = new Map<string, OverlayEntry>();
  return {
    setOverlay(id, entry) {
      if (entry) {
        entriesById.set(id, entry);
      } else {
        entriesById.delete(id);
      }
      onChange(new Map(entriesById));
    },
    closeAllOverlays: () => entriesById.forEach(entry => entry.onClose()),
  };
}

/**
 * Renders every sheet and dialog inside one Modal. iOS cannot present two sibling
 * Modals, which a sheet that leads to a dialog would otherwise need. Their content
 * therefore has only the contexts above this host: not navigation or confirmation.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [entriesById, setEntriesById] = useState(
    new Map<string, OverlayEntry>(),
  );
  const [registry] = useState(() => createRegistry(setEntriesById));

  const topEntry = [...entriesById.values()]
    .filter(entry => entry.isOpen)
    .at(-1);
  return (
    <OverlayContext value={registry}>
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
