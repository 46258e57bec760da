import { useContext, useRef, useState } from 'react';
import { Animated, type LayoutChangeEvent } from 'react-native';
import type { VerticalDragCallbacks } from '../../ui';
import { ScrollLockContext } from '../ScreenScrollView';
import {
  getDropIndex,
  getShiftDirection,
  type DragPosition,
} from './dragGeometry';

export interface RowDrag extends VerticalDragCallbacks {
  isDragged: boolean;
  translateY: Animated.Value | number;
  onLayout(event: LayoutChangeEvent): void;
}

interface DragReorderOptions {
  rowIds: string[];
  onDragStart(): void;
  onReorder(fromIndex: number, toIndex: number): void;
}

/** Returns a function that gives the drag state and callbacks of the row at an index. */
export function useDragReorder({
  rowIds,
  onDragStart,
  onReorder,
}: DragReorderOptions) {
  const setScrollLocked = useContext(ScrollLockContext);
  const heightsByIdRef = useRef(new Map<string, number>());
  const [dragOffsetY] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<
    (DragPosition & { rowHeight: number }) | null
  >(null);

  function getRowHeights(): number[] {
    return rowIds.map(id => heightsByIdRef.current.get(id) ?? 0);
  }

  return function getRowDrag(index: number): RowDrag {
    const isDragged = drag?.fromIndex === index;
    const shiftY = drag ? getShiftDirection(index, drag) * drag.rowHeight : 0;
    return {
      isDragged,
      translateY: isDragged ? dragOffsetY : shiftY,
      onLayout(event) {
        heightsByIdRef.current.set(
          rowIds[index],
          event.nativeEvent.layout.height,
        );
      },
      onDragStart() {
        setDrag({
          fromIndex: index,
          toIndex: index,
          rowHeight: getRowHeights()[index],
        });
        setScrollLocked(true);
        onDragStart();
      },
      onDragMove(offsetY) {
        dragOffsetY.setValue(offsetY);
        const toIndex = getDropIndex(getRowHeights(), index, offsetY);
        if (drag && toIndex !== drag.toIndex) {
          setDrag({ ...drag, toIndex });
        }
      },
      onDragEnd(offsetY) {
        dragOffsetY.setValue(0);
        setDrag(null);
        setScrollLocked(false);
        onReorder(index, getDropIndex(getRowHeights(), index, offsetY));
      },
    };
  };
}
