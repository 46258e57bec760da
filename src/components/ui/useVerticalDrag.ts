import { useRef } from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';

export interface VerticalDragCallbacks {
  onDragStart?(): void;
  onDragMove(offsetY: number): void;
  /** offsetY is 0 if the system interrupted the drag. */
  onDragEnd(offsetY: number): void;
}

/** Returns the responder props that make a View draggable. */
export function useVerticalDrag({
  onDragStart,
  onDragMove,
  onDragEnd,
}: VerticalDragCallbacks): GestureResponderHandlers {
  const startYRef = useRef(0);

  function getOffsetY(event: GestureResponderEvent): number {
    return event.nativeEvent.pageY - startYRef.current;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      startYRef.current = event.nativeEvent.pageY;
      onDragStart?.();
      // True stops an enclosing native ScrollView from taking the gesture.
      return true;
    },
    onResponderMove: event => onDragMove(getOffsetY(event)),
    onResponderRelease: event => onDragEnd(getOffsetY(event)),
    onResponderTerminate: () => onDragEnd(0),
  };
}
