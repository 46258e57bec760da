import { useState } from 'react';
import type { OverlayControl } from './Overlay';

/** Returns the props of a sheet and the function that opens it. */
export function useOverlayControl(): [OverlayControl, () => void] {
  const [isOpen, setIsOpen] = useState(false);
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)];
}
