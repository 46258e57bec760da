import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from '../contexts';
import { useAppNavigation } from './useAppNavigation';

/**
 * While hasChanges, requests confirmation before navigation removes the screen.
 * Returns a function that disables the confirmation after a successful save.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: "What you've entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function markAsSaved() {
    isSavedRef.current = true;
  };
}
